package httpapi

import (
	"context"

	"rondel/internal/openapi"
)

func (s *server) GetHealth(ctx context.Context, _ openapi.GetHealthRequestObject) (openapi.GetHealthResponseObject, error) {
	if err := s.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, errUnavailable
	}
	return openapi.GetHealth200JSONResponse{Status: "ok"}, nil
}
