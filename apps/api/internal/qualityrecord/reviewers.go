package qualityrecord

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/message"
	"rondel/internal/model"
)

// findReviewers returns who receives the review requests of each department, in a constant number
// of queries.
func findReviewers(db *gorm.DB, orgID uuid.UUID, departmentIDs ...uuid.UUID) (map[uuid.UUID][]model.UserSummary, error) {
	var departments []model.Department
	if err := db.Joins("Head").Where("departments.id IN ?", departmentIDs).Find(&departments).Error; err != nil {
		return nil, fmt.Errorf("find department heads: %w", err)
	}
	reviewers := make(map[uuid.UUID][]model.UserSummary, len(departments))
	// Every department without an active head has the same substitutes.
	var substitutes []model.UserSummary
	for _, department := range departments {
		if department.Head != nil && department.Head.Active {
			reviewers[department.ID] = []model.UserSummary{*department.Head}
			continue
		}
		if substitutes == nil {
			userIDs, err := message.FindHeadRecipients(db, orgID, department.ID)
			if err != nil {
				return nil, err
			}
			if err := db.Where("id IN ?", userIDs).Order("display_name, id").Find(&substitutes).Error; err != nil {
				return nil, fmt.Errorf("find substitute reviewers: %w", err)
			}
		}
		reviewers[department.ID] = substitutes
	}
	return reviewers, nil
}
