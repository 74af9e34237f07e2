package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"
)

const (
	channelName    = "rondel_events"
	flushInterval  = 100 * time.Millisecond
	reconnectDelay = time.Second
)

// Run passes events between replicas with LISTEN and NOTIFY until ctx ends. It calls onListening
// each time that it starts to receive.
func (h *Hub) Run(ctx context.Context, db *gorm.DB, databaseURL string, onListening func()) {
	defer h.interruptSubscriptions()
	go h.flushPeriodically(ctx, db)
	for {
		err := h.listen(ctx, databaseURL, onListening)
		if ctx.Err() != nil {
			return
		}
		slog.Warn("event listener disconnected", "error", err)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
		}
	}
}

func (h *Hub) listen(ctx context.Context, databaseURL string, onListening func()) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return fmt.Errorf("connect: %w", err)
	}
	defer connection.Close(context.WithoutCancel(ctx))
	if _, err := connection.Exec(ctx, "LISTEN "+channelName); err != nil {
		return fmt.Errorf("listen on %s: %w", channelName, err)
	}
	// Earlier subscriptions have missed events. Their phones reconnect and refetch.
	h.interruptSubscriptions()
	onListening()
	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return fmt.Errorf("wait for notification: %w", err)
		}
		var incoming event
		if err := json.Unmarshal([]byte(notification.Payload), &incoming); err != nil {
			return fmt.Errorf("decode notification: %w", err)
		}
		h.deliver(incoming)
	}
}

func (h *Hub) flushPeriodically(ctx context.Context, db *gorm.DB) {
	ticker := time.NewTicker(flushInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			h.flush(ctx, db)
		}
	}
}

// flush sends one notification per audience, which keeps each payload under PostgreSQL's 8,000
// bytes. Events that could not be sent stay queued.
func (h *Hub) flush(ctx context.Context, db *gorm.DB) {
	events := h.takeOutgoing()
	if len(events) == 0 {
		return
	}
	payloads, err := json.Marshal(events)
	if err == nil {
		err = db.WithContext(ctx).Exec("SELECT pg_notify(?, value::text) FROM json_array_elements(?::json)", channelName, string(payloads)).Error
	}
	if err != nil {
		for _, unsent := range events {
			h.Publish(unsent.Audience, unsent.Tags...)
		}
	}
}
