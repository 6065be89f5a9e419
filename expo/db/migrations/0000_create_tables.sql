CREATE TABLE `account_cache` (
	`id` integer PRIMARY KEY NOT NULL,
	`account` text NOT NULL,
	`pending_update` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `attachments` (
	`meal_id` text NOT NULL,
	`path` text NOT NULL,
	`kind` text NOT NULL,
	`expires_at_ms` integer,
	PRIMARY KEY(`meal_id`, `path`)
);
--> statement-breakpoint
CREATE INDEX `attachments_by_path` ON `attachments` (`path`);--> statement-breakpoint
CREATE INDEX `attachments_by_expiry` ON `attachments` (`expires_at_ms`) WHERE expires_at_ms is not null;--> statement-breakpoint
CREATE TABLE `coach_messages` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`profile_id` text NOT NULL,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`is_referral` integer NOT NULL,
	`at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `coach_messages_by_profile` ON `coach_messages` (`profile_id`);--> statement-breakpoint
CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`profile_id` text NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `records` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`profile_id` text NOT NULL,
	`local_date` text,
	`data` text,
	`updated_at_ms` integer NOT NULL,
	`is_dirty` integer NOT NULL,
	`rejection_code` text
);
--> statement-breakpoint
CREATE INDEX `records_by_day` ON `records` (`type`,`profile_id`,`local_date`);--> statement-breakpoint
CREATE INDEX `records_by_sync_state` ON `records` (`is_dirty`,`rejection_code`,`type`);--> statement-breakpoint
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`epoch` text,
	`cursor` integer NOT NULL,
	`last_synced_at` text
);
--> statement-breakpoint
CREATE TABLE `watch_receipts` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`message_id` text NOT NULL,
	`received_at_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `watch_receipts_message_id_unique` ON `watch_receipts` (`message_id`);--> statement-breakpoint
CREATE INDEX `watch_receipts_by_time` ON `watch_receipts` (`received_at_ms`);