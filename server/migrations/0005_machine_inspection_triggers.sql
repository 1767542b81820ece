-- The only permitted update sets cleared_by_id once, on a failed inspection, with a new version.
CREATE TRIGGER machine_inspections_are_immutable BEFORE UPDATE ON machine_inspections
  FOR EACH ROW WHEN (
    NOT OLD.has_failure
    OR OLD.cleared_by_id IS NOT NULL
    OR to_jsonb(OLD) - 'cleared_by_id' - 'version' <> to_jsonb(NEW) - 'cleared_by_id' - 'version'
  ) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER machine_inspections_are_permanent BEFORE DELETE OR TRUNCATE ON machine_inspections
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
