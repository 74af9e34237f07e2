package account

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // The server must not depend on the machine's zone database.

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rondel/internal/apperror"
	"rondel/internal/policy"
)

// locationsByName caches time.LoadLocation, which parses a file on each call.
var locationsByName sync.Map

// GetActor returns the user of a session. It runs on every request, so revocation and deactivation
// take effect at once.
func (s *Service) GetActor(ctx context.Context, sessionID uuid.UUID) (policy.Actor, error) {
	return findActor(s.DB.WithContext(ctx), sessionID)
}

func findActor(db *gorm.DB, sessionID uuid.UUID) (policy.Actor, error) {
	actor := policy.Actor{SessionID: sessionID}
	var isActive bool
	var timeZone string
	err := db.Raw(`
		SELECT users.id, users.org_id, users.department_id, users.display_name, users.active,
			CASE WHEN users.org_id IS NULL THEN '' ELSE users.role END, coalesce(organisations.time_zone, 'UTC')
		FROM sessions
		JOIN users ON users.id = sessions.user_id
		LEFT JOIN organisations ON organisations.id = users.org_id
		WHERE sessions.id = ?`, sessionID).Row().
		Scan(&actor.UserID, &actor.OrgID, &actor.DepartmentID, &actor.DisplayName, &isActive, &actor.Role, &timeZone)
	if errors.Is(err, sql.ErrNoRows) {
		return policy.Actor{}, apperror.ErrUnauthenticated
	}
	if err != nil {
		return policy.Actor{}, fmt.Errorf("find user of session %s: %w", sessionID, err)
	}
	if !isActive {
		return policy.Actor{}, apperror.ErrAccountDeactivated
	}
	actor.Location, err = loadLocation(timeZone)
	return actor, err
}

func loadLocation(name string) (*time.Location, error) {
	cached, _ := locationsByName.Load(name)
	if location, ok := cached.(*time.Location); ok {
		return location, nil
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", name, err)
	}
	locationsByName.Store(name, location)
	return location, nil
}
