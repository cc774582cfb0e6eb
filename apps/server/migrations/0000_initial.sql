CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"plan" text DEFAULT 'free' NOT NULL,
	"default_spoken_lang" text NOT NULL,
	"default_transcript_lang" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"latest_version" bigint DEFAULT 0 NOT NULL,
	"latest_applied_at_us" bigint DEFAULT 0 NOT NULL,
	"latest_push_id" uuid,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "audio_links" (
	"token" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"report_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "session_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"refresh_token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"refresh_expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"store" text NOT NULL,
	"subscription_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"entitled_until" timestamp (3) with time zone,
	"checked_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "subscriptions_store_subscription_id_pk" PRIMARY KEY("store","subscription_id")
);
--> statement-breakpoint
CREATE TABLE "storage_usage" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"used_bytes" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "applied_mutations" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"applied_at_us" bigint NOT NULL,
	"row_id" uuid NOT NULL,
	"fields" text[] NOT NULL,
	CONSTRAINT "applied_mutations_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "audio_clips" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"value_bytes" integer NOT NULL,
	"project_id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	"file_id" uuid NOT NULL,
	"duration_sec" integer NOT NULL,
	"waveform" smallint[] NOT NULL,
	CONSTRAINT "audio_clips_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "company_profiles" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"value_bytes" integer NOT NULL,
	"name" text,
	"logo" text,
	CONSTRAINT "company_profiles_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"value_bytes" integer NOT NULL,
	"project_id" uuid NOT NULL,
	"title" text,
	"category" text,
	"site_location" text,
	"delay_min" integer,
	"delay_cause" text,
	"defect_number" integer,
	"defect_company" text,
	"defect_due_date" date,
	"defect_closed_at" timestamp (3) with time zone,
	"defect_closing_entry_id" uuid,
	"recorded_at" timestamp (3) with time zone NOT NULL,
	"tz_offset_min" smallint NOT NULL,
	"local_date" date NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"accuracy_m" double precision,
	"location_status" text NOT NULL,
	"spoken_lang" text NOT NULL,
	"transcript_lang" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"photo_removed_at" timestamp (3) with time zone,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "entries_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "media_files" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"value_bytes" integer NOT NULL,
	"project_id" uuid NOT NULL,
	"entry_id" uuid,
	"report_id" uuid,
	"photo_id" uuid,
	"kind" text NOT NULL,
	"extension" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"sha256" text NOT NULL,
	"uploaded_at" timestamp (3) with time zone,
	CONSTRAINT "media_files_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"value_bytes" integer NOT NULL,
	"project_id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"added_at" timestamp (3) with time zone,
	"caption" text,
	"is_imported" boolean NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"original_file_id" uuid NOT NULL,
	"annotation" jsonb,
	"annotated_file_id" uuid,
	"thumbnail_file_id" uuid NOT NULL,
	"print_file_id" uuid NOT NULL,
	CONSTRAINT "photos_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "projects" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"value_bytes" integer NOT NULL,
	"name" text NOT NULL,
	"client" text,
	"site_label" text,
	"vocabulary" text,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "projects_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"value_bytes" integer NOT NULL,
	"project_id" uuid NOT NULL,
	"title" text NOT NULL,
	"inspector_name" text NOT NULL,
	"from_date" date NOT NULL,
	"to_date" date NOT NULL,
	"entry_ids" uuid[] NOT NULL,
	"include_photos" boolean NOT NULL,
	"include_gps" boolean NOT NULL,
	"include_audio_links" boolean NOT NULL,
	"audio_link_token" text,
	"file_ids" uuid[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reports_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "support_requests" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"value_bytes" integer NOT NULL,
	"message" text NOT NULL,
	"priority" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "support_requests_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "sync_epoch" (
	"is_singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"epoch" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"table_name" text NOT NULL,
	"project_id" uuid,
	"version" bigint,
	CONSTRAINT "tombstones_user_id_id_table_name_pk" PRIMARY KEY("user_id","id","table_name")
);
--> statement-breakpoint
CREATE TABLE "transcript_edits" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"value_bytes" integer NOT NULL,
	"project_id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"text" text NOT NULL,
	"edited_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "transcript_edits_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "transcripts" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"value_bytes" integer NOT NULL,
	"project_id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"text" text NOT NULL,
	"original_text" text,
	"status" text NOT NULL,
	"error_code" text,
	"attempts" integer NOT NULL,
	"superseded_edit_ids" uuid[] NOT NULL,
	CONSTRAINT "transcripts_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "crews" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"value_bytes" integer NOT NULL,
	"project_id" uuid NOT NULL,
	"date" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"is_removed" boolean NOT NULL,
	"original_name_id" uuid,
	"company" text NOT NULL,
	"trade" text,
	"people_count" smallint NOT NULL,
	"hours" double precision,
	CONSTRAINT "crews_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "day_sheets" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"value_bytes" integer NOT NULL,
	"project_id" uuid NOT NULL,
	"date" date NOT NULL,
	"weather" text,
	"temperature_c" double precision,
	"note" text,
	"is_no_work_day" boolean NOT NULL,
	"no_work_reason" text,
	CONSTRAINT "day_sheets_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "equipment" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"value_bytes" integer NOT NULL,
	"project_id" uuid NOT NULL,
	"date" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"is_removed" boolean NOT NULL,
	"original_name_id" uuid,
	"name" text NOT NULL,
	"working_hours" double precision,
	"idle_hours" double precision,
	CONSTRAINT "equipment_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "sign_offs" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"value_bytes" integer NOT NULL,
	"project_id" uuid NOT NULL,
	"date" date NOT NULL,
	"revision" integer NOT NULL,
	"signer_name" text NOT NULL,
	"signature" text NOT NULL,
	"signed_at" timestamp (3) with time zone NOT NULL,
	"tz_offset_min" smallint NOT NULL,
	"items" jsonb NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sign_offs_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "transcription_jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"file_id" uuid NOT NULL,
	"request_id" uuid NOT NULL,
	"spoken_lang" text NOT NULL,
	"transcript_lang" text NOT NULL,
	"recognizer_id" text,
	"outcome" jsonb,
	CONSTRAINT "transcription_jobs_request" UNIQUE("user_id","file_id","request_id","spoken_lang","transcript_lang")
);
--> statement-breakpoint
CREATE TABLE "transcription_usage" (
	"job_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"audio_sec" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "audio_links" ADD CONSTRAINT "audio_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_tokens" ADD CONSTRAINT "session_tokens_refresh_token_hash_sessions_refresh_token_hash_fk" FOREIGN KEY ("refresh_token_hash") REFERENCES "public"."sessions"("refresh_token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "storage_usage" ADD CONSTRAINT "storage_usage_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_mutations" ADD CONSTRAINT "applied_mutations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transcription_jobs" ADD CONSTRAINT "transcription_jobs_file" FOREIGN KEY ("user_id","file_id") REFERENCES "public"."media_files"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transcription_usage" ADD CONSTRAINT "transcription_usage_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audio_links_user" ON "audio_links" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "session_tokens_session" ON "session_tokens" USING btree ("refresh_token_hash");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_user" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_entitled_until" ON "subscriptions" USING btree ("entitled_until");--> statement-breakpoint
CREATE INDEX "applied_mutations_row" ON "applied_mutations" USING btree ("row_id");--> statement-breakpoint
CREATE INDEX "audio_clips_version" ON "audio_clips" USING btree ("user_id","version") WHERE "audio_clips"."version" is not null;--> statement-breakpoint
CREATE INDEX "audio_clips_entry" ON "audio_clips" USING btree ("entry_id");--> statement-breakpoint
CREATE INDEX "company_profiles_version" ON "company_profiles" USING btree ("user_id","version") WHERE "company_profiles"."version" is not null;--> statement-breakpoint
CREATE INDEX "entries_version" ON "entries" USING btree ("user_id","version") WHERE "entries"."version" is not null;--> statement-breakpoint
CREATE INDEX "media_files_version" ON "media_files" USING btree ("user_id","version") WHERE "media_files"."version" is not null;--> statement-breakpoint
CREATE INDEX "media_files_entry" ON "media_files" USING btree ("entry_id");--> statement-breakpoint
CREATE INDEX "photos_version" ON "photos" USING btree ("user_id","version") WHERE "photos"."version" is not null;--> statement-breakpoint
CREATE INDEX "photos_entry" ON "photos" USING btree ("entry_id");--> statement-breakpoint
CREATE INDEX "projects_version" ON "projects" USING btree ("user_id","version") WHERE "projects"."version" is not null;--> statement-breakpoint
CREATE INDEX "reports_version" ON "reports" USING btree ("user_id","version") WHERE "reports"."version" is not null;--> statement-breakpoint
CREATE INDEX "support_requests_version" ON "support_requests" USING btree ("user_id","version") WHERE "support_requests"."version" is not null;--> statement-breakpoint
CREATE INDEX "tombstones_version" ON "tombstones" USING btree ("user_id","version") WHERE "tombstones"."version" is not null;--> statement-breakpoint
CREATE INDEX "transcript_edits_version" ON "transcript_edits" USING btree ("user_id","version") WHERE "transcript_edits"."version" is not null;--> statement-breakpoint
CREATE INDEX "transcript_edits_entry" ON "transcript_edits" USING btree ("entry_id");--> statement-breakpoint
CREATE INDEX "transcripts_version" ON "transcripts" USING btree ("user_id","version") WHERE "transcripts"."version" is not null;--> statement-breakpoint
CREATE INDEX "transcripts_entry" ON "transcripts" USING btree ("entry_id");--> statement-breakpoint
CREATE INDEX "crews_version" ON "crews" USING btree ("user_id","version") WHERE "crews"."version" is not null;--> statement-breakpoint
CREATE INDEX "day_sheets_version" ON "day_sheets" USING btree ("user_id","version") WHERE "day_sheets"."version" is not null;--> statement-breakpoint
CREATE INDEX "equipment_version" ON "equipment" USING btree ("user_id","version") WHERE "equipment"."version" is not null;--> statement-breakpoint
CREATE INDEX "sign_offs_version" ON "sign_offs" USING btree ("user_id","version") WHERE "sign_offs"."version" is not null;--> statement-breakpoint
CREATE INDEX "transcription_jobs_unfinished" ON "transcription_jobs" USING btree ("user_id") WHERE "transcription_jobs"."outcome" is null;--> statement-breakpoint
CREATE INDEX "transcription_usage_user" ON "transcription_usage" USING btree ("user_id","created_at");