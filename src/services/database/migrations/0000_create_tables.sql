CREATE TABLE `device_state` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `note_drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`failure_reason` text,
	`preselected_person_id` text,
	`transcript` text NOT NULL,
	`recorded_at` integer NOT NULL,
	`recorded_on` text NOT NULL,
	`duration_sec` integer NOT NULL,
	`waveform_levels` text NOT NULL,
	`audio_size_bytes` integer,
	`extraction` text,
	`edits` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `group_members` (
	`group_id` text NOT NULL,
	`person_id` text NOT NULL,
	PRIMARY KEY(`group_id`, `person_id`)
);
--> statement-breakpoint
CREATE INDEX `group_members_by_person` ON `group_members` (`person_id`);--> statement-breakpoint
CREATE TABLE `person_index` (
	`person_id` text PRIMARY KEY NOT NULL,
	`normalized_name` text NOT NULL,
	`normalized_given_name` text NOT NULL,
	`normalized_nickname` text,
	`primary_phonetic_code` text,
	`alternate_phonetic_code` text,
	`sort_name` text NOT NULL,
	`last_interaction_at` integer NOT NULL,
	`last_note_date` text,
	`photo_id` text
);
--> statement-breakpoint
CREATE INDEX `person_index_by_recency` ON `person_index` ("last_interaction_at" desc,`sort_name`,`person_id`);--> statement-breakpoint
CREATE INDEX `person_index_by_name` ON `person_index` (`normalized_name`);--> statement-breakpoint
CREATE INDEX `person_index_by_given_name` ON `person_index` (`normalized_given_name`);--> statement-breakpoint
CREATE INDEX `person_index_by_nickname` ON `person_index` (`normalized_nickname`);--> statement-breakpoint
CREATE INDEX `person_index_by_primary_phonetic_code` ON `person_index` (`primary_phonetic_code`);--> statement-breakpoint
CREATE INDEX `person_index_by_alternate_phonetic_code` ON `person_index` (`alternate_phonetic_code`);--> statement-breakpoint
CREATE TABLE `facts` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`restored_from_id` text,
	`person_id` text NOT NULL,
	`note_id` text,
	`kind` text NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `facts_by_person` ON `facts` (`person_id`);--> statement-breakpoint
CREATE INDEX `facts_by_note` ON `facts` (`note_id`);--> statement-breakpoint
CREATE TABLE `follow_ups` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`restored_from_id` text,
	`person_id` text NOT NULL,
	`note_id` text,
	`text` text NOT NULL,
	`due_date` text,
	`done` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `follow_ups_by_person` ON `follow_ups` (`person_id`);--> statement-breakpoint
CREATE INDEX `follow_ups_by_note` ON `follow_ups` (`note_id`);--> statement-breakpoint
CREATE TABLE `groups` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`restored_from_id` text,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`restored_from_id` text,
	`person_id` text NOT NULL,
	`recorded_at` integer NOT NULL,
	`recorded_on` text NOT NULL,
	`duration_sec` integer NOT NULL,
	`audio_size_bytes` integer,
	`waveform_levels` text NOT NULL,
	`transcript` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `notes_by_person` ON `notes` (`person_id`,`recorded_at`);--> statement-breakpoint
CREATE TABLE `people` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`restored_from_id` text,
	`name` text NOT NULL,
	`nickname` text,
	`birthday` text,
	`how_we_met` text,
	`group_ids` text NOT NULL,
	`reminders_paused` integer NOT NULL,
	`field_updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`restored_from_id` text,
	`person_id` text NOT NULL,
	`size_bytes` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photos_by_person` ON `photos` (`person_id`);--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`restored_from_id` text,
	`person_id` text NOT NULL,
	`note_id` text,
	`follow_up_id` text,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`event_date` text NOT NULL,
	`recurring` integer NOT NULL,
	`keep_in_touch_interval` text,
	`snoozed_until` text,
	`snoozed_occurrence_date` text,
	`completed_occurrence_date` text
);
--> statement-breakpoint
CREATE INDEX `reminders_by_person` ON `reminders` (`person_id`);--> statement-breakpoint
CREATE INDEX `reminders_by_note` ON `reminders` (`note_id`);--> statement-breakpoint
CREATE INDEX `reminders_by_follow_up` ON `reminders` (`follow_up_id`);--> statement-breakpoint
CREATE TABLE `notification_log` (
	`reminder_id` text NOT NULL,
	`fire_at` integer NOT NULL,
	`fire_date` text NOT NULL,
	`occurrence_date` text NOT NULL,
	PRIMARY KEY(`reminder_id`, `fire_at`)
);
--> statement-breakpoint
CREATE INDEX `notification_log_by_fire_time` ON `notification_log` (`fire_at`);--> statement-breakpoint
CREATE TABLE `reminder_schedule` (
	`reminder_id` text PRIMARY KEY NOT NULL,
	`person_id` text NOT NULL,
	`title` text NOT NULL,
	`occurrence_date` text NOT NULL,
	`reminder_date` text NOT NULL,
	`fire_at` integer,
	`fire_occurrence_date` text,
	`computed_at` integer NOT NULL,
	`expires_at` integer
);
--> statement-breakpoint
CREATE INDEX `reminder_schedule_by_person` ON `reminder_schedule` (`person_id`,`reminder_date`);--> statement-breakpoint
CREATE INDEX `reminder_schedule_by_reminder_date` ON `reminder_schedule` (`reminder_date`,`occurrence_date`,`reminder_id`);--> statement-breakpoint
CREATE INDEX `reminder_schedule_by_occurrence_date` ON `reminder_schedule` (`occurrence_date`,`reminder_id`);--> statement-breakpoint
CREATE INDEX `reminder_schedule_by_fire_time` ON `reminder_schedule` (`fire_at`,`reminder_id`);--> statement-breakpoint
CREATE INDEX `reminder_schedule_by_computation_time` ON `reminder_schedule` (`computed_at`);--> statement-breakpoint
CREATE INDEX `reminder_schedule_by_expiry` ON `reminder_schedule` (`expires_at`);--> statement-breakpoint
CREATE TABLE `search_entries` (
	`record_id` text NOT NULL,
	`field` text NOT NULL,
	`person_id` text NOT NULL,
	`normalized_text` text NOT NULL,
	PRIMARY KEY(`record_id`, `field`)
);
--> statement-breakpoint
CREATE TABLE `deleted_ids` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `verified_files` (
	`id` text PRIMARY KEY NOT NULL,
	`size_bytes` integer NOT NULL,
	`modified_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `verified_media_files` (
	`id` text PRIMARY KEY NOT NULL,
	`size_bytes` integer NOT NULL,
	`modified_at` integer NOT NULL
);
