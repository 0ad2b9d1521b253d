import clients from './clients.json';
import devices from './devices.json';
import office from './office.json';
import people from './people.json';
import sites from './sites.json';
import timeEntries from './timeEntries.json';

export default { clients, devices, office, people, sites, timeEntries };
