-- Finds the order that a person is late for, without reading their past orders.
CREATE INDEX work_orders_not_started ON work_orders (assignee_id, end_at, start_at)
  WHERE status = 'Assigned';
