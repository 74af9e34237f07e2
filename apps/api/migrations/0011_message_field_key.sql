-- +goose Up

ALTER TABLE messages ADD COLUMN field_key text;
