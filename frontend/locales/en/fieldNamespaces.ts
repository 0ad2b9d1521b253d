import access from './access.json';
import arrival from './arrival.json';
import camera from './camera.json';
import clock from './clock.json';
import common from './common.json';
import crew from './crew.json';
import errors from './errors.json';
import expenses from './expenses.json';
import map from './map.json';
import notifications from './notifications.json';
import proof from './proof.json';
import settings from './settings.json';
import sync from './sync.json';
import time from './time.json';
import timesheet from './timesheet.json';
import workOrders from './workOrders.json';

export default {
  access,
  arrival,
  camera,
  clock,
  common,
  crew,
  errors,
  expenses,
  map,
  notifications,
  proof,
  settings,
  sync,
  time,
  timesheet,
  workOrders,
};
