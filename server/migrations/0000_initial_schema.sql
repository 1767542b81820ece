CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"record_id" uuid NOT NULL,
	"parameters" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "attendance" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"user_id" uuid NOT NULL,
	"worker_name" text NOT NULL,
	"date" date NOT NULL,
	"health_status" text,
	"health_note" text,
	"health_phrase_key" text,
	"injured" boolean,
	"injury_part" text,
	"injury_note" text,
	"injury_phrase_key" text,
	"check_in_at" timestamp (3) with time zone NOT NULL,
	"check_in_corrected_at" timestamp (3) with time zone NOT NULL,
	"check_in_received_at" timestamp (3) with time zone NOT NULL,
	"is_check_in_synced_late" boolean NOT NULL,
	"is_check_in_clock_skewed" boolean NOT NULL,
	"shift_started_at" timestamp (3) with time zone NOT NULL,
	"check_out_at" timestamp (3) with time zone,
	"check_out_corrected_at" timestamp (3) with time zone,
	"check_out_received_at" timestamp (3) with time zone,
	"is_check_out_synced_late" boolean DEFAULT false NOT NULL,
	"is_check_out_clock_skewed" boolean DEFAULT false NOT NULL,
	"history" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "attendance_userId_siteId_date_unique" UNIQUE("user_id","site_id","date")
);
--> statement-breakpoint
CREATE TABLE "health_flags" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"user_id" uuid NOT NULL,
	"worker_name" text NOT NULL,
	"date" date NOT NULL,
	"kind" text NOT NULL,
	"source" text NOT NULL,
	"note" text NOT NULL,
	"phrase_key" text,
	"injury_part" text,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"corrected_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"follow_up_note" text,
	"follow_up_author_id" uuid,
	"follow_up_author_name" text,
	"follow_up_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "refused_scans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"user_id" uuid NOT NULL,
	"worker_name" text NOT NULL,
	"date" date NOT NULL,
	"health_status" text,
	"health_note" text,
	"health_phrase_key" text,
	"injured" boolean,
	"injury_part" text,
	"injury_note" text,
	"injury_phrase_key" text,
	"direction" text NOT NULL,
	"reason" text NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"corrected_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"is_synced_late" boolean NOT NULL,
	"is_clock_skewed" boolean NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"reviewer_id" uuid,
	"reviewer_name" text,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text,
	"name" text DEFAULT '' NOT NULL,
	"language" text DEFAULT 'ko' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "verification_codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"phone" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"is_used" boolean DEFAULT false NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "daily_works" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"date" date NOT NULL,
	"work_type" text NOT NULL,
	"detail_type" text NOT NULL,
	"location" text NOT NULL,
	"work_plan_id" uuid NOT NULL,
	"work_plan_title" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "escalation_throttles" (
	"site_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"last_sent_at" timestamp (3) with time zone NOT NULL,
	"deferred_kind" text,
	CONSTRAINT "escalation_throttles_site_id_reporter_id_pk" PRIMARY KEY("site_id","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "record_exports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"format" text NOT NULL,
	"first_date" date NOT NULL,
	"last_date" date NOT NULL,
	"includes_health_notes" boolean NOT NULL,
	"requester_id" uuid NOT NULL,
	"requester_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"status" text DEFAULT 'queued' NOT NULL,
	"progress_percentage" integer DEFAULT 0 NOT NULL,
	"byte_count" bigint,
	"storage_key" text,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"lease_expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "download_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"access_version" integer NOT NULL,
	"storage_key" text NOT NULL,
	"owns_object" boolean DEFAULT true NOT NULL,
	"mime" text NOT NULL,
	"file_name" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"usage" text,
	"mime" text NOT NULL,
	"storage_key" text,
	"size" integer,
	"uploaded_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "findings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"date" date NOT NULL,
	"author_id" uuid NOT NULL,
	"author_name" text NOT NULL,
	"hazard" text NOT NULL,
	"location" text NOT NULL,
	"measure" text NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"resolution" text,
	"after_photo_ids" uuid[] DEFAULT '{}' NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	"resolver_id" uuid,
	"resolver_name" text
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"code" text NOT NULL,
	"role" text NOT NULL,
	"use_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "invites_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "site_lists" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"kind" text NOT NULL,
	"entries" jsonb NOT NULL,
	CONSTRAINT "site_lists_siteId_kind_unique" UNIQUE("site_id","kind")
);
--> statement-breakpoint
CREATE TABLE "machine_inspections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"date" date NOT NULL,
	"machine_type" text NOT NULL,
	"machine_type_translations" jsonb NOT NULL,
	"reg_no" text NOT NULL,
	"operator_user_id" uuid NOT NULL,
	"operator_name" text NOT NULL,
	"items" jsonb NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"inspector_id" uuid NOT NULL,
	"inspector_name" text NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"has_failure" boolean NOT NULL,
	"reinspection_of_id" uuid,
	"cleared_by_id" uuid
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"access_version" integer DEFAULT 1 NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	"removed_at" timestamp (3) with time zone,
	"removal_reason" text,
	"name" text NOT NULL,
	"crew" text,
	"upper_job" text,
	"lower_job" text,
	"health_consent_version" integer,
	"health_consent_at" timestamp (3) with time zone,
	"edu_cert_file_id" uuid,
	"license_file_id" uuid,
	"license_no" text,
	"license_expiry" date,
	CONSTRAINT "memberships_userId_siteId_unique" UNIQUE("user_id","site_id")
);
--> statement-breakpoint
CREATE TABLE "roll_call_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"roll_call_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"crew" text,
	"is_expected" boolean NOT NULL,
	"status" text DEFAULT 'unconfirmed' NOT NULL,
	"marked_at" timestamp (3) with time zone,
	"marked_by_id" uuid,
	"marked_by_name" text,
	"help_requested_at" timestamp (3) with time zone,
	CONSTRAINT "roll_call_entries_rollCallId_userId_unique" UNIQUE("roll_call_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "roll_calls" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"kind" text NOT NULL,
	"start_ids" uuid[] NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"started_by_id" uuid NOT NULL,
	"started_by_name" text NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"workers_alerted_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"ended_by_id" uuid,
	"ended_by_name" text
);
--> statement-breakpoint
CREATE TABLE "document_notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"doc_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"text" text NOT NULL,
	"author_id" uuid NOT NULL,
	"author_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "signature_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"doc_id" uuid NOT NULL,
	"doc_kind" text NOT NULL,
	"doc_date" date NOT NULL,
	"doc_title" text NOT NULL,
	"user_id" uuid NOT NULL,
	"user_name" text NOT NULL,
	"crew" text,
	"signer_role" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"is_late" boolean DEFAULT false NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"requested_by_name" text NOT NULL,
	"reminded_at" timestamp (3) with time zone,
	CONSTRAINT "signature_requests_docId_userId_signerRole_unique" UNIQUE("doc_id","user_id","signer_role")
);
--> statement-breakpoint
CREATE TABLE "signatures" (
	"request_id" uuid PRIMARY KEY NOT NULL,
	"file_id" uuid NOT NULL,
	"signed_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"content_sha256" text NOT NULL,
	"witness_id" uuid,
	"witness_name" text,
	CONSTRAINT "signatures_fileId_unique" UNIQUE("file_id")
);
--> statement-breakpoint
CREATE TABLE "signed_documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"date" date NOT NULL,
	"author_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"daily_work_id" uuid,
	"protected_work_id" uuid,
	"copy" jsonb NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"location" text DEFAULT '' NOT NULL,
	"starts_at" timestamp (3) with time zone,
	"ends_at" timestamp (3) with time zone,
	"leader_id" uuid NOT NULL,
	"leader_name" text NOT NULL,
	"leader_organization" text DEFAULT '' NOT NULL,
	"leader_position" text DEFAULT '' NOT NULL,
	"key_risk_row_id" text,
	"control_checks" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"inspection_result" text DEFAULT '' NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"photo_ids" uuid[] DEFAULT '{}' NOT NULL,
	"draft_attendee_ids" uuid[] DEFAULT '{}' NOT NULL,
	"content_sha256" text,
	"requested_at" timestamp (3) with time zone,
	"locked_at" timestamp (3) with time zone,
	"locked_by_name" text,
	CONSTRAINT "signed_documents_hash_unless_draft" CHECK (("signed_documents"."status" = 'draft') = ("signed_documents"."content_sha256" is null))
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"qr_secret" text NOT NULL,
	"integration_key_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sites_integrationKeyHash_unique" UNIQUE("integration_key_hash")
);
--> statement-breakpoint
CREATE TABLE "stop_work_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"date" date NOT NULL,
	"requester_id" uuid NOT NULL,
	"requester_name" text NOT NULL,
	"description" text NOT NULL,
	"location" text NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"status" text DEFAULT 'sent' NOT NULL,
	"response" text,
	"responses" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"acknowledged_at" timestamp (3) with time zone,
	"acknowledged_by_id" uuid,
	"acknowledged_by_name" text,
	"resolved_at" timestamp (3) with time zone,
	"resolved_by_id" uuid,
	"resolved_by_name" text,
	CONSTRAINT "stop_work_requests_resolved_has_response" CHECK ("stop_work_requests"."status" <> 'resolved' or "stop_work_requests"."response" is not null)
);
--> statement-breakpoint
CREATE TABLE "web_documents" (
	"id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"kind" text NOT NULL,
	"date" date NOT NULL,
	"valid_until" date,
	"title" text NOT NULL,
	"sections" jsonb NOT NULL,
	"risk_rows" jsonb NOT NULL,
	"training_content" text,
	"linked_work_plan_id" uuid,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "web_documents_site_id_id_pk" PRIMARY KEY("site_id","id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "audit_log" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"site_id" uuid NOT NULL,
	"actor_id" uuid,
	"action" text NOT NULL,
	"record_id" uuid,
	"details" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"key" text collate "C" PRIMARY KEY NOT NULL,
	"request_hash" text NOT NULL,
	"outcome" json NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "site_counters" (
	"site_id" uuid PRIMARY KEY NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"site_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"record_type" text NOT NULL,
	"record_id" uuid NOT NULL,
	"user_id" uuid
);
--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "health_flags" ADD CONSTRAINT "health_flags_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "health_flags" ADD CONSTRAINT "health_flags_follow_up_author_id_users_id_fk" FOREIGN KEY ("follow_up_author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refused_scans" ADD CONSTRAINT "refused_scans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refused_scans" ADD CONSTRAINT "refused_scans_reviewer_id_users_id_fk" FOREIGN KEY ("reviewer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_exports" ADD CONSTRAINT "record_exports_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "findings" ADD CONSTRAINT "findings_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "findings" ADD CONSTRAINT "findings_resolver_id_users_id_fk" FOREIGN KEY ("resolver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "machine_inspections" ADD CONSTRAINT "machine_inspections_operator_user_id_users_id_fk" FOREIGN KEY ("operator_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "machine_inspections" ADD CONSTRAINT "machine_inspections_inspector_id_users_id_fk" FOREIGN KEY ("inspector_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "machine_inspections" ADD CONSTRAINT "machine_inspections_reinspection_of_id_machine_inspections_id_fk" FOREIGN KEY ("reinspection_of_id") REFERENCES "public"."machine_inspections"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "machine_inspections" ADD CONSTRAINT "machine_inspections_cleared_by_id_machine_inspections_id_fk" FOREIGN KEY ("cleared_by_id") REFERENCES "public"."machine_inspections"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_call_entries" ADD CONSTRAINT "roll_call_entries_roll_call_id_roll_calls_id_fk" FOREIGN KEY ("roll_call_id") REFERENCES "public"."roll_calls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_call_entries" ADD CONSTRAINT "roll_call_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_call_entries" ADD CONSTRAINT "roll_call_entries_marked_by_id_users_id_fk" FOREIGN KEY ("marked_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_calls" ADD CONSTRAINT "roll_calls_started_by_id_users_id_fk" FOREIGN KEY ("started_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_calls" ADD CONSTRAINT "roll_calls_ended_by_id_users_id_fk" FOREIGN KEY ("ended_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_notes" ADD CONSTRAINT "document_notes_doc_id_signed_documents_id_fk" FOREIGN KEY ("doc_id") REFERENCES "public"."signed_documents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_notes" ADD CONSTRAINT "document_notes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signature_requests" ADD CONSTRAINT "signature_requests_doc_id_signed_documents_id_fk" FOREIGN KEY ("doc_id") REFERENCES "public"."signed_documents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signature_requests" ADD CONSTRAINT "signature_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_request_id_signature_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."signature_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_witness_id_users_id_fk" FOREIGN KEY ("witness_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signed_documents" ADD CONSTRAINT "signed_documents_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signed_documents" ADD CONSTRAINT "signed_documents_protected_work_id_daily_works_id_fk" FOREIGN KEY ("protected_work_id") REFERENCES "public"."daily_works"("id") ON DELETE restrict ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signed_documents" ADD CONSTRAINT "signed_documents_leader_id_users_id_fk" FOREIGN KEY ("leader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stop_work_requests" ADD CONSTRAINT "stop_work_requests_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stop_work_requests" ADD CONSTRAINT "stop_work_requests_acknowledged_by_id_users_id_fk" FOREIGN KEY ("acknowledged_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stop_work_requests" ADD CONSTRAINT "stop_work_requests_resolved_by_id_users_id_fk" FOREIGN KEY ("resolved_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alerts_site_id_user_id_version_index" ON "alerts" USING btree ("site_id","user_id","version");--> statement-breakpoint
CREATE INDEX "alerts_site_id_user_id_created_at_index" ON "alerts" USING btree ("site_id","user_id","created_at");--> statement-breakpoint
CREATE INDEX "alerts_unread_index" ON "alerts" USING btree ("site_id","user_id") WHERE "alerts"."read_at" is null;--> statement-breakpoint
CREATE INDEX "attendance_user_id_site_id_version_index" ON "attendance" USING btree ("user_id","site_id","version");--> statement-breakpoint
CREATE INDEX "attendance_open_index" ON "attendance" USING btree ("site_id","user_id") WHERE "attendance"."check_out_at" is null;--> statement-breakpoint
CREATE INDEX "attendance_site_id_version_index" ON "attendance" USING btree ("site_id","version");--> statement-breakpoint
CREATE INDEX "attendance_site_id_date_index" ON "attendance" USING btree ("site_id","date");--> statement-breakpoint
CREATE INDEX "health_flags_site_id_version_index" ON "health_flags" USING btree ("site_id","version");--> statement-breakpoint
CREATE INDEX "health_flags_site_id_date_index" ON "health_flags" USING btree ("site_id","date");--> statement-breakpoint
CREATE INDEX "health_flags_open_index" ON "health_flags" USING btree ("site_id") WHERE "health_flags"."follow_up_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "health_flags_declaration_unique" ON "health_flags" USING btree ("user_id","site_id","date","kind","note",coalesce("injury_part", '')) WHERE "health_flags"."source" <> 'report';--> statement-breakpoint
CREATE INDEX "refused_scans_site_id_version_index" ON "refused_scans" USING btree ("site_id","version");--> statement-breakpoint
CREATE INDEX "refused_scans_site_id_date_index" ON "refused_scans" USING btree ("site_id","date");--> statement-breakpoint
CREATE INDEX "refused_scans_site_id_user_id_index" ON "refused_scans" USING btree ("site_id","user_id") WHERE "refused_scans"."status" = 'open';--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "verification_codes_phone_sent_at_index" ON "verification_codes" USING btree ("phone","sent_at");--> statement-breakpoint
CREATE INDEX "daily_works_site_id_version_index" ON "daily_works" USING btree ("site_id","version");--> statement-breakpoint
CREATE INDEX "daily_works_site_id_date_index" ON "daily_works" USING btree ("site_id","date");--> statement-breakpoint
CREATE INDEX "record_exports_site_id_version_index" ON "record_exports" USING btree ("site_id","version");--> statement-breakpoint
CREATE INDEX "files_site_id_owner_id_index" ON "files" USING btree ("site_id","owner_id");--> statement-breakpoint
CREATE INDEX "files_usage_uploaded_at_index" ON "files" USING btree ("usage","uploaded_at");--> statement-breakpoint
CREATE INDEX "findings_site_id_version_index" ON "findings" USING btree ("site_id","version");--> statement-breakpoint
CREATE INDEX "findings_site_id_date_index" ON "findings" USING btree ("site_id","date");--> statement-breakpoint
CREATE INDEX "findings_site_id_resolved_at_index" ON "findings" USING btree ("site_id","resolved_at");--> statement-breakpoint
CREATE INDEX "findings_open_index" ON "findings" USING btree ("site_id") WHERE "findings"."status" = 'open';--> statement-breakpoint
CREATE INDEX "invites_site_id_version_index" ON "invites" USING btree ("site_id","version");--> statement-breakpoint
CREATE INDEX "site_lists_site_id_version_index" ON "site_lists" USING btree ("site_id","version");--> statement-breakpoint
CREATE INDEX "machine_inspections_site_id_version_index" ON "machine_inspections" USING btree ("site_id","version");--> statement-breakpoint
CREATE INDEX "machine_inspections_site_id_date_index" ON "machine_inspections" USING btree ("site_id","date");--> statement-breakpoint
CREATE INDEX "machine_inspections_site_id_operator_user_id_version_index" ON "machine_inspections" USING btree ("site_id","operator_user_id","version");--> statement-breakpoint
CREATE INDEX "machine_inspections_uncleared_index" ON "machine_inspections" USING btree ("site_id") WHERE "machine_inspections"."has_failure" and "machine_inspections"."cleared_by_id" is null;--> statement-breakpoint
CREATE INDEX "memberships_site_id_version_index" ON "memberships" USING btree ("site_id","version");--> statement-breakpoint
CREATE INDEX "memberships_site_id_role_index" ON "memberships" USING btree ("site_id","role");--> statement-breakpoint
CREATE INDEX "roll_call_entries_site_id_version_index" ON "roll_call_entries" USING btree ("site_id","version");--> statement-breakpoint
CREATE INDEX "roll_call_entries_site_id_user_id_version_index" ON "roll_call_entries" USING btree ("site_id","user_id","version");--> statement-breakpoint
CREATE INDEX "roll_calls_site_id_version_index" ON "roll_calls" USING btree ("site_id","version");--> statement-breakpoint
CREATE UNIQUE INDEX "roll_calls_one_open_per_site" ON "roll_calls" USING btree ("site_id") WHERE "roll_calls"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "document_notes_site_id_version_index" ON "document_notes" USING btree ("site_id","version");--> statement-breakpoint
CREATE INDEX "document_notes_doc_id_index" ON "document_notes" USING btree ("doc_id");--> statement-breakpoint
CREATE INDEX "signature_requests_site_id_version_index" ON "signature_requests" USING btree ("site_id","version");--> statement-breakpoint
CREATE INDEX "signature_requests_site_id_doc_date_index" ON "signature_requests" USING btree ("site_id","doc_date");--> statement-breakpoint
CREATE INDEX "signature_requests_user_id_site_id_version_index" ON "signature_requests" USING btree ("user_id","site_id","version");--> statement-breakpoint
CREATE INDEX "signature_requests_user_id_site_id_doc_date_index" ON "signature_requests" USING btree ("user_id","site_id","doc_date");--> statement-breakpoint
CREATE INDEX "signature_requests_pending_index" ON "signature_requests" USING btree ("user_id") WHERE "signature_requests"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "signed_documents_site_id_version_index" ON "signed_documents" USING btree ("site_id","version");--> statement-breakpoint
CREATE INDEX "signed_documents_site_id_date_index" ON "signed_documents" USING btree ("site_id","date");--> statement-breakpoint
CREATE INDEX "signed_documents_protected_work_id_index" ON "signed_documents" USING btree ("protected_work_id");--> statement-breakpoint
CREATE INDEX "signed_documents_open_index" ON "signed_documents" USING btree ("site_id") WHERE "signed_documents"."status" <> 'locked';--> statement-breakpoint
CREATE INDEX "stop_work_requests_site_id_version_index" ON "stop_work_requests" USING btree ("site_id","version");--> statement-breakpoint
CREATE INDEX "stop_work_requests_site_id_date_index" ON "stop_work_requests" USING btree ("site_id","date");--> statement-breakpoint
CREATE INDEX "stop_work_requests_site_id_requester_id_version_index" ON "stop_work_requests" USING btree ("site_id","requester_id","version");--> statement-breakpoint
CREATE INDEX "stop_work_requests_site_id_updated_at_index" ON "stop_work_requests" USING btree ("site_id","updated_at");--> statement-breakpoint
CREATE INDEX "stop_work_requests_open_index" ON "stop_work_requests" USING btree ("site_id") WHERE "stop_work_requests"."status" <> 'resolved';--> statement-breakpoint
CREATE INDEX "web_documents_site_id_version_index" ON "web_documents" USING btree ("site_id","version");--> statement-breakpoint
CREATE INDEX "web_documents_site_id_date_index" ON "web_documents" USING btree ("site_id","date");--> statement-breakpoint
CREATE INDEX "web_documents_site_id_linked_work_plan_id_index" ON "web_documents" USING btree ("site_id","linked_work_plan_id");--> statement-breakpoint
CREATE INDEX "web_documents_last_date_index" ON "web_documents" USING btree ("site_id",coalesce("valid_until", "date"));--> statement-breakpoint
CREATE INDEX "audit_log_site_id_created_at_index" ON "audit_log" USING btree ("site_id","created_at");--> statement-breakpoint
CREATE INDEX "tombstones_site_id_version_index" ON "tombstones" USING btree ("site_id","version");