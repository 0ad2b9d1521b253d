-- The columns after id let a search run on these two indexes alone.
CREATE INDEX expenses_by_date ON expenses (company_id, date, id, search_text, user_id, client_id);
CREATE INDEX expenses_by_status_and_date
  ON expenses (company_id, status, date, id, search_text, user_id, client_id);
CREATE INDEX expenses_by_user_and_date ON expenses (user_id, date, id);
CREATE INDEX expenses_by_client_and_date ON expenses (client_id, date, id);

-- Finds possible duplicates. search_text is the supplier without case and diacritics.
CREATE INDEX expenses_by_details ON expenses (company_id, date, amount_minor, currency, search_text);
