package database

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

// registerCodecs makes the connection read timestamptz in UTC, whatever the machine's zone, and
// write UUIDs directly.
func registerCodecs(_ context.Context, connection *pgx.Conn) error {
	types := connection.TypeMap()
	types.RegisterType(&pgtype.Type{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC}})
	types.RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}})
	return nil
}

// uuidCodec bypasses uuid.UUID's driver.Valuer, whose text pgx encodes only after a failed attempt.
type uuidCodec struct {
	pgtype.UUIDCodec
}

// PlanEncode implements pgtype.Codec.
func (c uuidCodec) PlanEncode(types *pgtype.Map, oid uint32, format int16, value any) pgtype.EncodePlan {
	switch value.(type) {
	case uuid.UUID, *uuid.UUID:
		if format == pgtype.BinaryFormatCode {
			return uuidEncodePlan{}
		}
	}
	return c.UUIDCodec.PlanEncode(types, oid, format, value)
}

type uuidEncodePlan struct{}

// Encode implements pgtype.EncodePlan. pgx encodes a nil pointer as NULL without calling it.
func (uuidEncodePlan) Encode(value any, buffer []byte) ([]byte, error) {
	switch id := value.(type) {
	case uuid.UUID:
		return append(buffer, id[:]...), nil
	case *uuid.UUID:
		return append(buffer, id[:]...), nil
	default:
		return nil, fmt.Errorf("value is %T, expected uuid.UUID", value)
	}
}
