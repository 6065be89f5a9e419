CREATE TABLE `health_days` (
	`profile_id` text NOT NULL,
	`date` text NOT NULL,
	`steps` integer,
	`active_kcal` real,
	`sleep_minutes` integer,
	`fetched_at` text NOT NULL,
	PRIMARY KEY(`profile_id`, `date`)
);
