export const DRAFTS_MIGRATION = `
  -- A trigger, because a statement of its own would add a native round trip to every save.
  CREATE TRIGGER drafts_capture_insert AFTER INSERT ON captures BEGIN
    DELETE FROM drafts WHERE id = new.id;
  END;
`;
