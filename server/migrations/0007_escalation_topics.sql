ALTER TABLE "escalation_throttles" ADD COLUMN "topic" text DEFAULT 'health' NOT NULL;--> statement-breakpoint
ALTER TABLE "escalation_throttles" DROP CONSTRAINT "escalation_throttles_site_id_reporter_id_pk";--> statement-breakpoint
ALTER TABLE "escalation_throttles" ADD CONSTRAINT "escalation_throttles_site_id_reporter_id_topic_pk" PRIMARY KEY("site_id","reporter_id","topic");
