// Package realtime tells connected phones which OpenAPI tags have changed. It never carries data.
package realtime

import (
	"maps"
	"slices"
	"sync"

	"github.com/google/uuid"
)

// The tags that are handled apart from the rest.
const (
	// MessagesTag is published to one user at a time.
	MessagesTag = "Messages"
	// UsersTag makes each connection check that its user may still be connected.
	UsersTag = "Users"
)

type tagSet map[string]struct{}

// event is addressed to an audience: an organisation's ID or a user's ID.
type event struct {
	Audience uuid.UUID `json:"audience"`
	Tags     []string  `json:"tags"`
}

// Hub coalesces published tags and delivers them to the subscriptions of every replica.
type Hub struct {
	mutex         sync.Mutex
	outgoing      map[uuid.UUID]tagSet
	subscriptions map[*Subscription]struct{}
}

// NewHub returns a hub. Nothing is delivered until Run is called.
func NewHub() *Hub {
	return &Hub{outgoing: map[uuid.UUID]tagSet{}, subscriptions: map[*Subscription]struct{}{}}
}

// Publish queues tags for audience, an organisation's or a user's ID. Call it after the commit.
func (h *Hub) Publish(audience uuid.UUID, tags ...string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.outgoing[audience] == nil {
		h.outgoing[audience] = tagSet{}
	}
	for _, tag := range tags {
		h.outgoing[audience][tag] = struct{}{}
	}
}

// Subscription collects the tags that are addressed to one connection.
type Subscription struct {
	// Changed receives a value when TakeTags has something to return.
	Changed chan struct{}
	// Interrupted is closed when events may have been lost, or the hub has stopped.
	Interrupted chan struct{}

	hub       *Hub
	audiences []uuid.UUID
	tags      tagSet
}

// Subscribe starts collecting the tags of the audiences.
func (h *Hub) Subscribe(audiences ...uuid.UUID) *Subscription {
	subscription := &Subscription{
		Changed: make(chan struct{}, 1), Interrupted: make(chan struct{}),
		hub: h, audiences: audiences, tags: tagSet{},
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscriptions[subscription] = struct{}{}
	return subscription
}

// TakeTags returns the collected tags, sorted, and clears them.
func (s *Subscription) TakeTags() []string {
	s.hub.mutex.Lock()
	defer s.hub.mutex.Unlock()
	tags := slices.Sorted(maps.Keys(s.tags))
	clear(s.tags)
	return tags
}

// Close stops collecting.
func (s *Subscription) Close() {
	s.hub.mutex.Lock()
	defer s.hub.mutex.Unlock()
	delete(s.hub.subscriptions, s)
}

func (h *Hub) takeOutgoing() []event {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	var events []event
	for audience, tags := range h.outgoing {
		events = append(events, event{Audience: audience, Tags: slices.Collect(maps.Keys(tags))})
	}
	clear(h.outgoing)
	return events
}

func (h *Hub) deliver(incoming event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscription := range h.subscriptions {
		if !slices.Contains(subscription.audiences, incoming.Audience) {
			continue
		}
		for _, tag := range incoming.Tags {
			subscription.tags[tag] = struct{}{}
		}
		select {
		case subscription.Changed <- struct{}{}:
		default:
		}
	}
}

func (h *Hub) interruptSubscriptions() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscription := range h.subscriptions {
		close(subscription.Interrupted)
	}
	clear(h.subscriptions)
}
