-- Finds the order that a person is late for, without reading their past orders.
CREATE INDEX work_orders_not_started ON work_orders (assignee_id, end_at, start_at)
  WHERE status = 'Assigned';

-- Counts the entries to review without reading every open one.
CREATE INDEX time_entries_to_review ON time_entries (company_id) WHERE status = 'NeedsReview';
