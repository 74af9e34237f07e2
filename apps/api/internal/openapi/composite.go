package openapi

// The contract names these types with x-go-type. The generator would copy the fields of an allOf
// schema into a new struct, which a handler could not fill from the summary.

// TopicWithDetail is the Go type of the schema Topic.
type TopicWithDetail struct {
	TopicSummary
	TopicDetail
}

// ChangeWithDetail is the Go type of the schema Change.
type ChangeWithDetail struct {
	ChangeSummary
	ChangeDetail
}
