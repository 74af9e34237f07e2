package main

import (
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

const (
	clientCount    = 8
	movesPerClient = 50
	totalMoveCount = clientCount * movesPerClient
)

// writeLoad books "In 1" from several clients. Like a phone's queue, each repeats a move with its
// clientId until it is acknowledged, and never after that.
type writeLoad struct {
	// selectProcess returns the server for a client's next attempt.
	selectProcess     func(clientIndex int) *process
	materialID        uuid.UUID
	acknowledgedCount atomic.Int64
	// failures holds each distinct error response.
	failures sync.Map
	// resumed lets the last move of each client start, so that a fault always meets unfinished work.
	resumed chan struct{}
	clients sync.WaitGroup
}

func startWriteLoad(t *testing.T, plant *apitest.Plant, selectProcess func(clientIndex int) *process) *writeLoad {
	t.Helper()
	material := apitest.Decode[openapi.Material](plant.Admin.Post("/materials", apitest.JSON{"code": "0012", "name": "O-ring"}))
	load := &writeLoad{selectProcess: selectProcess, materialID: material.ID, resumed: make(chan struct{})}
	deadline := time.Now().Add(waitTimeout)
	for clientIndex := range clientCount {
		load.clients.Go(func() {
			for range movesPerClient - 1 {
				load.bookUntilAcknowledged(clientIndex, deadline)
			}
			<-load.resumed
			load.bookUntilAcknowledged(clientIndex, deadline)
		})
	}
	require.Eventually(t, func() bool { return load.acknowledgedCount.Load() >= clientCount }, waitTimeout, time.Millisecond)
	return load
}

func (l *writeLoad) bookUntilAcknowledged(clientIndex int, deadline time.Time) {
	move := apitest.JSON{"clientId": uuid.New(), "materialId": l.materialID, "direction": "in", "quantity": 1}
	retryTicker := time.NewTicker(pollInterval)
	defer retryTicker.Stop()
	for ; time.Now().Before(deadline); <-retryTicker.C {
		answer, err := l.selectProcess(clientIndex).postJSON("/stock-moves", move)
		if err != nil {
			continue
		}
		if answer.Status < http.StatusMultipleChoices {
			l.acknowledgedCount.Add(1)
			return
		}
		l.failures.Store(answer.Message, nil)
	}
}

type loadResult struct {
	AcknowledgedCount, StoredMoveCount, OnHand int
}

var exactlyOnce = loadResult{totalMoveCount, totalMoveCount, totalMoveCount}

func (l *writeLoad) waitForResult(t *testing.T, plant *apitest.Plant) loadResult {
	t.Helper()
	close(l.resumed)
	l.clients.Wait()
	var level model.StockLevel
	require.NoError(t, plant.DB.Take(&level).Error)
	return loadResult{int(l.acknowledgedCount.Load()), plant.CountRows(&model.StockMove{}), int(level.OnHand)}
}

func (l *writeLoad) listFailureMessages() (messages []any) {
	l.failures.Range(func(message, _ any) bool {
		messages = append(messages, message)
		return true
	})
	return messages
}
