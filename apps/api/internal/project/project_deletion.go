package project

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rondel/internal/attachment"
	"rondel/internal/audit"
	"rondel/internal/model"
	"rondel/internal/policy"
)

// DeletionPreview counts what DeleteProject would remove.
type DeletionPreview struct {
	MilestoneCount, NodeCount, OutputCount, FileCount int
}

// PreviewDeletion returns the counts for the confirmation of DeleteProject.
func (s *Service) PreviewDeletion(ctx context.Context, actor policy.Actor, id uuid.UUID) (DeletionPreview, error) {
	db := s.DB.WithContext(ctx)
	var preview DeletionPreview
	if _, err := findManagedProject(db, actor, id); err != nil {
		return preview, err
	}
	err := db.Raw(`SELECT
		(SELECT count(*) FROM milestones WHERE project_id = @id) AS milestone_count,
		(SELECT count(*) FROM nodes WHERE project_id = @id) AS node_count,
		(SELECT count(*) FROM outputs WHERE project_id = @id AND deleted_at IS NULL) AS output_count,
		(SELECT count(*) FROM files WHERE parent_id IN (@parentIDs)) AS file_count`,
		map[string]any{"id": id, "parentIDs": selectFileParentIDs(id)}).Scan(&preview).Error
	if err != nil {
		return preview, fmt.Errorf("count parts of project %s: %w", id, err)
	}
	return preview, nil
}

// DeleteProject deletes a project with its milestones, nodes and files. Its outputs are only marked
// deleted, because quality records refer to them.
func (s *Service) DeleteProject(ctx context.Context, actor policy.Actor, id uuid.UUID) error {
	return s.Transact(ctx, func(tx *gorm.DB) error {
		project, err := findManagedProject(tx, actor, id)
		if err != nil {
			return err
		}
		if err := lockProjectContents(tx, id); err != nil {
			return err
		}
		err = tx.Model(&model.Output{}).Where("project_id = ? AND deleted_at IS NULL", id).
			Updates(map[string]any{"deleted_at": s.Now(), "version": gorm.Expr("version + 1")}).Error
		if err != nil {
			return fmt.Errorf("mark outputs of project %s deleted: %w", id, err)
		}
		if err := attachment.DeleteParentFiles(tx, s.FileDirectory, selectFileParentIDs(id)); err != nil {
			return err
		}
		if err := tx.Delete(&project).Error; err != nil {
			return fmt.Errorf("delete project %s: %w", id, err)
		}
		return audit.RecordDeletion(tx, actor, buildProjectRef(id), project.Title)
	})
}

// lockProjectContents blocks new nodes, new outputs and uploads to nodes, so that no file outlives
// the deletion.
func lockProjectContents(tx *gorm.DB, id uuid.UUID) error {
	for _, statement := range []string{"SELECT FROM projects WHERE id = ? FOR UPDATE", "SELECT FROM nodes WHERE project_id = ? FOR UPDATE"} {
		if err := tx.Exec(statement, id).Error; err != nil {
			return fmt.Errorf("lock contents of project %s: %w", id, err)
		}
	}
	return nil
}

func selectFileParentIDs(projectID uuid.UUID) clause.Expr {
	return gorm.Expr("SELECT id FROM nodes WHERE project_id = ? UNION ALL SELECT id FROM outputs WHERE project_id = ?", projectID, projectID)
}
