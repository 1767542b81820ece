CREATE TRIGGER roll_calls_are_permanent BEFORE DELETE OR TRUNCATE ON roll_calls
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER roll_call_entries_are_permanent BEFORE DELETE OR TRUNCATE ON roll_call_entries
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
