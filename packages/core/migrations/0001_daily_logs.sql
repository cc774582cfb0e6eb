-- Keeps daily_logs in step with entries. An entry's project_id and local_date never change.
CREATE TRIGGER daily_logs_add_entry AFTER INSERT ON entries BEGIN
  INSERT INTO daily_logs (project_id, date, entry_count) VALUES (new.project_id, new.local_date, 1)
  ON CONFLICT (project_id, date) DO UPDATE SET entry_count = entry_count + 1;
END;
--> statement-breakpoint
CREATE TRIGGER daily_logs_remove_entry AFTER DELETE ON entries BEGIN
  UPDATE daily_logs SET entry_count = entry_count - 1
  WHERE project_id = old.project_id AND date = old.local_date;
  DELETE FROM daily_logs
  WHERE project_id = old.project_id AND date = old.local_date AND entry_count = 0;
END;
