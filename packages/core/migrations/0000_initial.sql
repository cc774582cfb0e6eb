CREATE TABLE `crews` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`date` text NOT NULL,
	`created_at` text NOT NULL,
	`is_removed` integer NOT NULL,
	`original_name_id` text,
	`company` text NOT NULL,
	`trade` text,
	`people_count` integer NOT NULL,
	`hours` real
);
--> statement-breakpoint
CREATE INDEX `crews_day` ON `crews` (`project_id`,`date`);--> statement-breakpoint
CREATE TABLE `day_sheets` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`date` text NOT NULL,
	`weather` text,
	`temperature_c` real,
	`note` text,
	`is_no_work_day` integer NOT NULL,
	`no_work_reason` text
);
--> statement-breakpoint
CREATE INDEX `day_sheets_day` ON `day_sheets` (`project_id`,`date`);--> statement-breakpoint
CREATE TABLE `equipment` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`date` text NOT NULL,
	`created_at` text NOT NULL,
	`is_removed` integer NOT NULL,
	`original_name_id` text,
	`name` text NOT NULL,
	`working_hours` real,
	`idle_hours` real
);
--> statement-breakpoint
CREATE INDEX `equipment_day` ON `equipment` (`project_id`,`date`);--> statement-breakpoint
CREATE TABLE `sign_offs` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`date` text NOT NULL,
	`revision` integer NOT NULL,
	`signer_name` text NOT NULL,
	`signature` text NOT NULL,
	`signed_at` text NOT NULL,
	`tz_offset_min` integer NOT NULL,
	`items` text NOT NULL,
	`received_at` text
);
--> statement-breakpoint
CREATE INDEX `sign_offs_day` ON `sign_offs` (`project_id`,`date`);--> statement-breakpoint
CREATE TABLE `daily_logs` (
	`project_id` text NOT NULL,
	`date` text NOT NULL,
	`entry_count` integer NOT NULL,
	PRIMARY KEY(`project_id`, `date`)
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`content` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `photo_drafts` (
	`entry_id` text PRIMARY KEY NOT NULL,
	`photos` text NOT NULL,
	`is_awaiting_photo` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `preferences` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `transcription_jobs` (
	`entry_id` text PRIMARY KEY NOT NULL,
	`request_id` text NOT NULL,
	`spoken_lang` text NOT NULL,
	`transcript_lang` text NOT NULL,
	`status` text NOT NULL,
	`failed_attempt_count` integer NOT NULL,
	`next_attempt_at_ms` integer,
	`clip_texts` text NOT NULL,
	`superseded_edit_ids` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `downloads` (
	`file_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `file_deletions` (
	`file_name` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `kept_projects` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `local_files` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `uploads` (
	`file_id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`priority` integer GENERATED ALWAYS AS (case kind when 'audio' then 0 when 'thumbnail' then 1 when 'print' then 2 else 3 end) VIRTUAL,
	`was_confirmed` integer DEFAULT false NOT NULL,
	`failure_count` integer DEFAULT 0 NOT NULL,
	`error_code` text
);
--> statement-breakpoint
CREATE INDEX `uploads_order` ON `uploads` (`error_code`,`failure_count`,`priority`);--> statement-breakpoint
CREATE TABLE `search_documents` (
	`id` integer PRIMARY KEY NOT NULL,
	`entry_id` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `search_documents_entryId_unique` ON `search_documents` (`entry_id`);--> statement-breakpoint
CREATE TABLE `search_queue` (
	`entry_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `acknowledged_mutations` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`mutation` text NOT NULL,
	`row_id` text NOT NULL,
	`project_id` text,
	`entry_id` text,
	`report_id` text,
	`applied_at_us` integer,
	`acknowledged_at` text
);
--> statement-breakpoint
CREATE INDEX `acknowledged_mutations_entry` ON `acknowledged_mutations` (`entry_id`);--> statement-breakpoint
CREATE INDEX `acknowledged_mutations_time` ON `acknowledged_mutations` (`acknowledged_at`);--> statement-breakpoint
CREATE TABLE `deferred_tombstones` (
	`id` text PRIMARY KEY NOT NULL,
	`table_name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`mutation` text NOT NULL,
	`row_id` text NOT NULL,
	`project_id` text,
	`entry_id` text,
	`report_id` text,
	`applied_at_us` integer
);
--> statement-breakpoint
CREATE INDEX `outbox_entry` ON `outbox` (`entry_id`);--> statement-breakpoint
CREATE INDEX `outbox_row` ON `outbox` (`row_id`);--> statement-breakpoint
CREATE TABLE `rejected_mutations` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`mutation` text NOT NULL,
	`row_id` text NOT NULL,
	`project_id` text,
	`entry_id` text,
	`report_id` text,
	`applied_at_us` integer,
	`code` text NOT NULL,
	`pull_cursor` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `rejected_mutations_entry` ON `rejected_mutations` (`entry_id`);--> statement-breakpoint
CREATE INDEX `rejected_mutations_row` ON `rejected_mutations` (`row_id`);--> statement-breakpoint
CREATE TABLE `sync_positions` (
	`id` integer PRIMARY KEY NOT NULL,
	`epoch` text,
	`cursor` integer NOT NULL,
	`latest_version` integer NOT NULL,
	`has_completed_pull` integer NOT NULL,
	`sent_sequence` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `audio_clips` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`entry_id` text NOT NULL,
	`position` integer NOT NULL,
	`file_id` text NOT NULL,
	`duration_sec` integer NOT NULL,
	`waveform` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `audio_clips_entry` ON `audio_clips` (`entry_id`);--> statement-breakpoint
CREATE TABLE `company_profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text,
	`logo` text
);
--> statement-breakpoint
CREATE TABLE `entries` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`title` text,
	`category` text,
	`site_location` text,
	`delay_min` integer,
	`delay_cause` text,
	`defect_number` integer,
	`defect_company` text,
	`defect_due_date` text,
	`defect_closed_at` text,
	`defect_closing_entry_id` text,
	`recorded_at` text NOT NULL,
	`tz_offset_min` integer NOT NULL,
	`local_date` text NOT NULL,
	`lat` real,
	`lng` real,
	`accuracy_m` real,
	`location_status` text NOT NULL,
	`spoken_lang` text NOT NULL,
	`transcript_lang` text NOT NULL,
	`updated_at` text NOT NULL,
	`photo_removed_at` text,
	`received_at` text
);
--> statement-breakpoint
CREATE INDEX `entries_diary_order` ON `entries` (`project_id`,`local_date`,`recorded_at`,`id`);--> statement-breakpoint
CREATE INDEX `entries_category_order` ON `entries` (`project_id`,`category`,`local_date`,`recorded_at`,`id`);--> statement-breakpoint
CREATE INDEX `entries_defect_order` ON `entries` (`project_id`,`category`,`defect_closed_at`,`defect_due_date`,`recorded_at`,`id`);--> statement-breakpoint
CREATE INDEX `entries_closing_entry` ON `entries` (`defect_closing_entry_id`) WHERE "entries"."defect_closing_entry_id" is not null;--> statement-breakpoint
CREATE INDEX `entries_site_location` ON `entries` (`project_id`,`site_location`,`recorded_at`);--> statement-breakpoint
CREATE TABLE `media_files` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`entry_id` text,
	`report_id` text,
	`photo_id` text,
	`kind` text NOT NULL,
	`extension` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`sha256` text NOT NULL,
	`uploaded_at` text
);
--> statement-breakpoint
CREATE INDEX `media_files_entry` ON `media_files` (`entry_id`);--> statement-breakpoint
CREATE INDEX `media_files_not_uploaded` ON `media_files` (`entry_id`) WHERE "media_files"."uploaded_at" is null;--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`entry_id` text NOT NULL,
	`position` integer NOT NULL,
	`taken_at` text NOT NULL,
	`added_at` text,
	`caption` text,
	`is_imported` integer NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`original_file_id` text NOT NULL,
	`annotation` text,
	`annotated_file_id` text,
	`thumbnail_file_id` text NOT NULL,
	`print_file_id` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photos_entry` ON `photos` (`entry_id`);--> statement-breakpoint
CREATE INDEX `photos_project_order` ON `photos` (`project_id`,`taken_at`);--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`client` text,
	`site_label` text,
	`vocabulary` text,
	`status` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reports` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`title` text NOT NULL,
	`inspector_name` text NOT NULL,
	`from_date` text NOT NULL,
	`to_date` text NOT NULL,
	`entry_ids` text NOT NULL,
	`include_photos` integer NOT NULL,
	`include_gps` integer NOT NULL,
	`include_audio_links` integer NOT NULL,
	`audio_link_token` text,
	`file_ids` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `reports_list_order` ON `reports` (`project_id`,`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `support_requests` (
	`id` text PRIMARY KEY NOT NULL,
	`message` text NOT NULL,
	`priority` integer,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `transcript_edits` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`entry_id` text NOT NULL,
	`revision` integer NOT NULL,
	`text` text NOT NULL,
	`edited_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `transcript_edits_entry` ON `transcript_edits` (`entry_id`);--> statement-breakpoint
CREATE TABLE `transcripts` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`entry_id` text NOT NULL,
	`text` text NOT NULL,
	`original_text` text,
	`status` text NOT NULL,
	`error_code` text,
	`attempts` integer NOT NULL,
	`superseded_edit_ids` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `transcripts_entry` ON `transcripts` (`entry_id`);--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`plan` text NOT NULL,
	`default_spoken_lang` text NOT NULL,
	`default_transcript_lang` text NOT NULL,
	`created_at` text NOT NULL
);
