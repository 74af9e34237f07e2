package change

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/database"
	"rondel/internal/model"
	"rondel/internal/policy"
)

type approver struct {
	model.UserSummary
	Role         model.Role
	DepartmentID uuid.UUID
}

// findApproverCandidates returns every active head and then every active manager, so that one query
// serves a whole page of changes. The literal roles let a prepared statement use the partial index.
func findApproverCandidates(db *gorm.DB, orgID uuid.UUID) ([]approver, error) {
	var candidates []approver
	err := db.Select("id, display_name, active, role, department_id").Scopes(database.InOrganisation(orgID)).
		Where("active AND role IN ('head', 'manager')").Order("role, display_name, id").Find(&candidates).Error
	if err != nil {
		return nil, fmt.Errorf("find heads and managers of organisation %s: %w", orgID, err)
	}
	return candidates, nil
}

// selectApprovers returns the candidates who may decide on the change. Its author is among them only
// when nobody else is.
func selectApprovers(candidates []approver, change model.Change) []model.UserSummary {
	for _, excludesAuthor := range []bool{true, false} {
		var approvers []model.UserSummary
		for _, candidate := range candidates {
			actor := policy.Actor{UserID: candidate.ID, Role: candidate.Role, DepartmentID: candidate.DepartmentID}
			if policy.CanApproveChange(actor, change, excludesAuthor) {
				approvers = append(approvers, candidate.UserSummary)
			}
		}
		if len(approvers) > 0 {
			return approvers
		}
	}
	return nil
}

func hasOtherApprover(approvers []model.UserSummary, change model.Change) bool {
	return slices.ContainsFunc(approvers, func(user model.UserSummary) bool { return user.ID != change.CreatedBy })
}
