CREATE TRIGGER stop_work_requests_are_permanent BEFORE DELETE OR TRUNCATE ON stop_work_requests
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER stop_work_requests_keep_their_report
  BEFORE UPDATE OF requester_id, description, location, photo_ids, created_at, received_at
  ON stop_work_requests FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
