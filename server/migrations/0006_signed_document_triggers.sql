CREATE TRIGGER signed_documents_locked_is_immutable BEFORE UPDATE ON signed_documents
  FOR EACH ROW WHEN (OLD.status = 'locked') EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
-- During signing, only the version and the lock columns can change.
CREATE TRIGGER signed_documents_content_is_frozen BEFORE UPDATE ON signed_documents
  FOR EACH ROW WHEN (
    OLD.status = 'signing' AND (
      NEW.status = 'draft'
      OR to_jsonb(OLD) - '{version,status,locked_at,locked_by_name}'::text[]
        <> to_jsonb(NEW) - '{version,status,locked_at,locked_by_name}'::text[]
    )
  ) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER signed_documents_only_draft_is_deletable BEFORE DELETE ON signed_documents
  FOR EACH ROW WHEN (OLD.status <> 'draft') EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER signature_requests_signed_is_immutable BEFORE UPDATE OR DELETE ON signature_requests
  FOR EACH ROW WHEN (OLD.status = 'signed') EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER signature_requests_signer_is_fixed BEFORE UPDATE ON signature_requests
  FOR EACH ROW WHEN (
    (OLD.doc_id, OLD.user_id, OLD.signer_role) <> (NEW.doc_id, NEW.user_id, NEW.signer_role)
    OR (OLD.is_late AND NOT NEW.is_late)
  ) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE FUNCTION refuse_change_of_locked_attendees() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF (SELECT status FROM signed_documents WHERE id = coalesce(NEW.doc_id, OLD.doc_id)) = 'locked' THEN
    RAISE EXCEPTION '% on table % is not permitted for a locked document', TG_OP, TG_TABLE_NAME
      USING ERRCODE = 'restrict_violation';
  END IF;
  RETURN coalesce(NEW, OLD);
END
$$;
--> statement-breakpoint
CREATE TRIGGER signature_requests_of_locked_document_are_fixed
  BEFORE INSERT OR DELETE ON signature_requests
  FOR EACH ROW EXECUTE FUNCTION refuse_change_of_locked_attendees();
--> statement-breakpoint
CREATE TRIGGER signatures_are_immutable BEFORE UPDATE OR DELETE OR TRUNCATE ON signatures
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
-- The version changes when a note has to reach a new attendee.
CREATE TRIGGER document_notes_are_immutable BEFORE UPDATE ON document_notes
  FOR EACH ROW WHEN (to_jsonb(OLD) - 'version' <> to_jsonb(NEW) - 'version')
  EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER document_notes_are_permanent BEFORE DELETE OR TRUNCATE ON document_notes
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
