// Package demo fills an empty database with a fictional valve plant. Dates are relative to today.
package demo

import (
	"context"
	"fmt"
	"time"

	"cloud.google.com/go/civil"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"rondel/internal/core"
	"rondel/internal/model"
	"rondel/internal/policy"
)

const day = 24 * time.Hour

// plant holds the people and departments that every part of the demo refers to.
type plant struct {
	core.Dependencies
	machining, assembly, engineering model.Department

	admin, manager             policy.Actor
	head, lead                 policy.Actor
	member, inspector, planner policy.Actor
	assemblyHead, assembler    policy.Actor
	designer                   policy.Actor
	// formerMember is deactivated once every step has run, which leaves their work unassigned.
	formerMember policy.Actor
}

// Seed creates the demo plant through the services, so that it has real history and messages.
func Seed(ctx context.Context, dependencies core.Dependencies) error {
	demo := &plant{Dependencies: dependencies}
	steps := []func(context.Context, *plant) error{
		seedAccounts,
		seedInventory,
		seedProjects,
		seedQualityRecords,
		seedControlCharts,
		seedBoardsAndIndicators,
		seedChanges,
		seedTopics,
		seedManufacturing,
		seedFiles,
		deactivateFormerMember,
		seedReminders,
	}
	for index, step := range steps {
		if err := step(ctx, demo); err != nil {
			return fmt.Errorf("seed demo step %d: %w", index+1, err)
		}
	}
	return nil
}

// getDate returns the date that is dayOffset days from today.
func (p *plant) getDate(dayOffset int) civil.Date {
	return p.admin.ToLocalDate(p.Now()).AddDays(dayOffset)
}

// backdate returns dependencies whose clock is age in the past, for writing earlier history.
func (p *plant) backdate(age time.Duration) core.Dependencies {
	instant := p.Now().Add(-age)
	dependencies := p.Dependencies
	dependencies.Clock = clockwork.NewFakeClockAt(instant)
	dependencies.DB = p.DB.Session(&gorm.Session{NowFunc: func() time.Time { return instant }})
	return dependencies
}

// markOldMessagesRead leaves only the last day's messages about this type of resource unread.
func (p *plant) markOldMessagesRead(ctx context.Context, refType model.RefType) error {
	return p.DB.WithContext(ctx).Model(&model.Message{}).
		Where("ref_type = ? AND created_at < ?", refType, p.Now().Add(-getDayDuration(1))).Update("read", true).Error
}

func getDayDuration(dayCount int) time.Duration {
	return time.Duration(dayCount) * day
}
