/** Arrays and nested records are JSON text, booleans are 0 or 1, and timestamps are epoch milliseconds. */
export const INITIAL_SCHEMA = `
  CREATE TABLE profiles (
    id TEXT PRIMARY KEY,
    goals TEXT NOT NULL,
    minutes_per_day INTEGER NOT NULL,
    preferred_days TEXT NOT NULL,
    liked_styles TEXT NOT NULL,
    avoided_styles TEXT NOT NULL,
    level TEXT NOT NULL,
    caution_areas TEXT NOT NULL,
    hidden_movement_ids TEXT NOT NULL,
    seed INTEGER NOT NULL,
    level_changed_at INTEGER NOT NULL DEFAULT 0,
    created_at INTEGER NOT NULL
  );

  CREATE TABLE schedules (
    start_date TEXT PRIMARY KEY,
    preferred_days TEXT NOT NULL
  );

  CREATE TABLE plans (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    source TEXT NOT NULL,
    variant TEXT NOT NULL,
    title TEXT NOT NULL,
    reason TEXT NOT NULL,
    est_minutes INTEGER NOT NULL,
    saved_for_later INTEGER NOT NULL,
    steps TEXT NOT NULL,
    standard_draft TEXT,
    generation_inputs TEXT,
    suggestion_keys TEXT
  );

  CREATE TABLE runs (
    id TEXT PRIMARY KEY,
    plan_id TEXT NOT NULL,
    source TEXT NOT NULL,
    variant TEXT NOT NULL,
    title TEXT NOT NULL,
    program_day TEXT,
    state TEXT NOT NULL,
    step_index INTEGER NOT NULL,
    elapsed_in_step_sec REAL NOT NULL,
    counts_toward_quota INTEGER NOT NULL,
    started_at INTEGER NOT NULL,
    start_date TEXT NOT NULL,
    last_opened_date TEXT NOT NULL,
    updated_at INTEGER NOT NULL,
    steps TEXT NOT NULL
  );
  CREATE INDEX runs_by_plan ON runs (plan_id);
  CREATE INDEX runs_by_state ON runs (state, started_at);
  CREATE INDEX runs_by_quota ON runs (counts_toward_quota, start_date);

  CREATE TABLE logs (
    id TEXT PRIMARY KEY,
    run_id TEXT NOT NULL UNIQUE REFERENCES runs (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    completed_at INTEGER NOT NULL,
    active_minutes REAL NOT NULL,
    kcal_estimate INTEGER NOT NULL,
    styles TEXT NOT NULL,
    guided INTEGER NOT NULL,
    feedback TEXT
  );
  CREATE INDEX logs_by_date ON logs (date, completed_at);

  CREATE TABLE milestones (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL UNIQUE,
    earned_at INTEGER NOT NULL,
    run_id TEXT NOT NULL
  );

  CREATE TABLE enrollments (
    program_id TEXT PRIMARY KEY,
    state TEXT NOT NULL,
    current_day INTEGER NOT NULL,
    started_at INTEGER NOT NULL,
    paused_at INTEGER
  );

  CREATE TABLE routines (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    steps TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  );

  CREATE TABLE favorites (
    movement_id TEXT PRIMARY KEY,
    created_at INTEGER NOT NULL
  );

  CREATE TABLE weight_entries (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL UNIQUE,
    value_kg REAL NOT NULL
  );

  CREATE TABLE reminders (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL UNIQUE,
    time TEXT NOT NULL,
    weekdays TEXT NOT NULL,
    enabled INTEGER NOT NULL,
    notification_ids TEXT NOT NULL
  );

  CREATE TABLE coach_reroll_counts (
    date TEXT PRIMARY KEY,
    count INTEGER NOT NULL
  );
`;
