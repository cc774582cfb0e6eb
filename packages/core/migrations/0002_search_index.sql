-- A row's rowid is the id of its row in search_documents. The text itself is not stored again.
CREATE VIRTUAL TABLE search_index USING fts5(
  text, content = '', contentless_delete = 1, tokenize = 'trigram case_sensitive 1'
);
--> statement-breakpoint
CREATE TRIGGER search_remove_entry AFTER DELETE ON entries BEGIN
  DELETE FROM search_index WHERE rowid = (SELECT id FROM search_documents WHERE entry_id = old.id);
  DELETE FROM search_documents WHERE entry_id = old.id;
  DELETE FROM search_queue WHERE entry_id = old.id;
END;
--> statement-breakpoint
CREATE TRIGGER search_add_entry AFTER INSERT ON entries BEGIN
  INSERT INTO search_queue (entry_id) VALUES (new.id) ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER search_change_entry AFTER UPDATE ON entries
WHEN new.title IS NOT old.title OR new.site_location IS NOT old.site_location
  OR new.category IS NOT old.category OR new.defect_company IS NOT old.defect_company
  OR new.delay_cause IS NOT old.delay_cause BEGIN
  INSERT INTO search_queue (entry_id) VALUES (new.id) ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER search_add_transcript AFTER INSERT ON transcripts BEGIN
  INSERT INTO search_queue (entry_id) VALUES (new.entry_id) ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER search_change_transcript AFTER UPDATE ON transcripts BEGIN
  INSERT INTO search_queue (entry_id) VALUES (new.entry_id) ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER search_add_edit AFTER INSERT ON transcript_edits BEGIN
  INSERT INTO search_queue (entry_id) VALUES (new.entry_id) ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER search_add_photo AFTER INSERT ON photos
WHEN new.caption IS NOT NULL BEGIN
  INSERT INTO search_queue (entry_id) VALUES (new.entry_id) ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER search_change_photo AFTER UPDATE ON photos
WHEN new.caption IS NOT old.caption BEGIN
  INSERT INTO search_queue (entry_id) VALUES (new.entry_id) ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER search_remove_photo AFTER DELETE ON photos
WHEN old.caption IS NOT NULL BEGIN
  INSERT INTO search_queue (entry_id) VALUES (old.entry_id) ON CONFLICT DO NOTHING;
END;
