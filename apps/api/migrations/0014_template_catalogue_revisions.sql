-- +goose Up
-- The revision changes with everything that a listed output shows. It is random, so that a restored
-- database never repeats one with other content.
CREATE TABLE template_catalogue_revisions (
    org_id uuid PRIMARY KEY REFERENCES organisations,
    revision uuid NOT NULL
);

-- +goose StatementBegin
CREATE FUNCTION renew_template_catalogue_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO template_catalogue_revisions VALUES (coalesce(NEW.org_id, OLD.org_id), gen_random_uuid())
    ON CONFLICT (org_id) DO UPDATE SET revision = excluded.revision;
    RETURN NULL;
END;
$$;
-- +goose StatementEnd

-- Deferred triggers lock the revision last, at commit, where it cannot cause a deadlock.
CREATE CONSTRAINT TRIGGER outputs_renew_revision AFTER INSERT OR UPDATE OR DELETE ON outputs
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION renew_template_catalogue_revision();
CREATE CONSTRAINT TRIGGER departments_renew_revision AFTER UPDATE ON departments
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION renew_template_catalogue_revision();
-- A member is no reviewer, and may do the same with every output.
CREATE CONSTRAINT TRIGGER inserted_users_renew_revision AFTER INSERT ON users
    INITIALLY DEFERRED FOR EACH ROW WHEN (NEW.org_id IS NOT NULL AND NEW.role <> 'member')
    EXECUTE FUNCTION renew_template_catalogue_revision();
CREATE CONSTRAINT TRIGGER updated_users_renew_revision AFTER UPDATE ON users
    INITIALLY DEFERRED FOR EACH ROW WHEN (NEW.org_id IS NOT NULL AND (OLD.role <> 'member' OR NEW.role <> 'member'))
    EXECUTE FUNCTION renew_template_catalogue_revision();
CREATE CONSTRAINT TRIGGER projects_renew_revision AFTER UPDATE ON projects
    INITIALLY DEFERRED FOR EACH ROW
    WHEN ((OLD.title, OLD.owner_id, OLD.department_id) IS DISTINCT FROM (NEW.title, NEW.owner_id, NEW.department_id))
    EXECUTE FUNCTION renew_template_catalogue_revision();
CREATE CONSTRAINT TRIGGER inserted_files_renew_revision AFTER INSERT ON files
    INITIALLY DEFERRED FOR EACH ROW WHEN (NEW.parent_type = 'output')
    EXECUTE FUNCTION renew_template_catalogue_revision();
CREATE CONSTRAINT TRIGGER deleted_files_renew_revision AFTER DELETE ON files
    INITIALLY DEFERRED FOR EACH ROW WHEN (OLD.parent_type = 'output')
    EXECUTE FUNCTION renew_template_catalogue_revision();
