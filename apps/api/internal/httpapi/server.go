// Package httpapi implements the generated API on Echo. Handlers convert types; services hold the
// rules.
package httpapi

import (
	"golang.org/x/sync/semaphore"

	"rondel/internal/account"
	"rondel/internal/attachment"
	"rondel/internal/audit"
	"rondel/internal/board"
	"rondel/internal/change"
	"rondel/internal/controlchart"
	"rondel/internal/core"
	"rondel/internal/improvement"
	"rondel/internal/indicator"
	"rondel/internal/inventory"
	"rondel/internal/manufacturing"
	"rondel/internal/message"
	"rondel/internal/openapi"
	"rondel/internal/project"
	"rondel/internal/qualityrecord"
	"rondel/internal/reminder"
	"rondel/internal/report"
	"rondel/internal/spreadsheet"
)

type server struct {
	core.Dependencies
	contract                         contract
	readSlots, templateDownloadSlots *semaphore.Weighted

	accounts      *account.Service
	attachments   *attachment.Service
	history       *audit.Service
	boards        *board.Service
	changes       *change.Service
	controlCharts *controlchart.Service
	improvements  *improvement.Service
	indicators    *indicator.Service
	inventory     *inventory.Service
	manufacturing *manufacturing.Service
	messages      *message.Service
	projects      *project.Service
	records       *qualityrecord.Service
	reminders     *reminder.Service
	reports       *report.Service
	spreadsheets  *spreadsheet.Service
}

var _ openapi.StrictServerInterface = (*server)(nil)

func newServer(dependencies core.Dependencies, tokens account.Tokens, contract contract) *server {
	return &server{
		Dependencies:          dependencies,
		contract:              contract,
		readSlots:             semaphore.NewWeighted(maxConcurrentReads),
		templateDownloadSlots: semaphore.NewWeighted(maxConcurrentTemplateDownloads),

		accounts:      &account.Service{Dependencies: dependencies, Tokens: tokens},
		attachments:   &attachment.Service{Dependencies: dependencies},
		history:       &audit.Service{Dependencies: dependencies},
		boards:        &board.Service{Dependencies: dependencies},
		changes:       &change.Service{Dependencies: dependencies},
		controlCharts: &controlchart.Service{Dependencies: dependencies},
		improvements:  &improvement.Service{Dependencies: dependencies},
		indicators:    &indicator.Service{Dependencies: dependencies},
		inventory:     &inventory.Service{Dependencies: dependencies},
		manufacturing: &manufacturing.Service{Dependencies: dependencies},
		messages:      &message.Service{Dependencies: dependencies},
		projects:      &project.Service{Dependencies: dependencies},
		records:       &qualityrecord.Service{Dependencies: dependencies},
		reminders:     &reminder.Service{Dependencies: dependencies},
		reports:       &report.Service{Dependencies: dependencies},
		spreadsheets:  &spreadsheet.Service{Dependencies: dependencies},
	}
}
