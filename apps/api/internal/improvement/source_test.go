package improvement_test

import (
	"encoding/json"
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/model"
)

func insertBoard(plant *apitest.Plant) model.Board {
	board := model.Board{Entity: plant.NewEntity(), DepartmentID: plant.Department.ID, Name: "Line 2", Unit: "pcs", Direction: model.DirectionHigher}
	plant.Insert(&board, &model.BoardValue{
		ID: model.NewID(), OrgID: board.OrgID, ClientID: uuid.New(), BoardID: board.ID, Value: decimal.NewFromInt(268),
		Status: model.BoardRed, EnteredBy: plant.Member.User.ID, EnteredAt: plant.Now(), ReceivedAt: plant.Now(),
	})
	return board
}

func insertIndicator(plant *apitest.Plant, valueByPeriod map[string]int64) model.Indicator {
	indicator := model.Indicator{
		Entity: plant.NewEntity(), DepartmentID: plant.Department.ID, Name: "Scrap rate", Unit: "%",
		Target: decimal.NewFromInt(5), Direction: model.DirectionLower, Period: model.PeriodMonth,
	}
	plant.Insert(&indicator)
	for periodKey, value := range valueByPeriod {
		plant.Insert(&model.IndicatorActual{
			ID: model.NewID(), OrgID: indicator.OrgID, ClientID: uuid.New(), IndicatorID: indicator.ID, PeriodKey: periodKey,
			Value: decimal.NewFromInt(value), Target: indicator.Target, EnteredBy: plant.Member.User.ID, EnteredAt: plant.Now(), ReceivedAt: plant.Now(),
		})
	}
	return indicator
}

func insertNode(plant *apitest.Plant) model.Node {
	project := model.Project{
		Entity: plant.NewEntity(), DepartmentID: plant.Department.ID, Number: 1, Title: "Valve housing V2",
		OwnerID: plant.Lead.User.ID, StartDate: apitest.Today, DueDate: apitest.Today,
	}
	node := model.Node{
		Entity: plant.NewEntity(), ProjectID: project.ID, Title: "Control plan", OwnerID: plant.Lead.User.ID,
		DueDate: apitest.Today, State: model.NodeTodo, Data: map[string]string{},
	}
	plant.Insert(&project, &node)
	return node
}

func insertRecord(plant *apitest.Plant) model.QualityRecord {
	output := model.Output{
		Entity: plant.NewEntity(), ReviewDepartmentID: plant.Department.ID, Kind: model.OutputStandard, Title: "Final inspection", TemplateVersion: 1,
	}
	version := model.TemplateVersion{OutputID: output.ID, Number: 1, Fields: []model.TemplateField{
		{Key: "bore", Label: "Bore diameter", Type: model.FieldNumber, Unit: new("mm")},
		{Key: "torque", Label: "Torque", Type: model.FieldNumber, SubgroupSize: new(2)},
		{Key: "depth", Label: "Depth", Type: model.FieldNumber},
		{Key: "burrs", Label: "Free of burrs", Type: model.FieldBool},
	}}
	record := model.QualityRecord{
		ID: model.NewID(), OrgID: output.OrgID, ClientID: uuid.New(), OutputID: output.ID, TemplateVersion: 1, DepartmentID: plant.Department.ID,
		FieldValues: map[string]json.RawMessage{"bore": []byte("12.08"), "torque": []byte("[4.5, 0]"), "burrs": []byte("false")},
		Lot:         "2701-B", OutOfSpec: true, OutOfSpecKeys: []string{"bore"},
		EnteredBy: plant.Member.User.ID, EnteredAt: plant.Now(), ReceivedAt: plant.Now(),
	}
	plant.Insert(&output, &version, &record)
	return record
}

func buildSourceBody(sourceType string, id uuid.UUID, key string) apitest.JSON {
	source := apitest.JSON{"type": sourceType, "id": id}
	if key != "" {
		source["key"] = key
	}
	return apitest.JSON{"source": source}
}

func TestCreateTopic_DescribesSource(t *testing.T) {
	plant := apitest.NewPlant(t)
	record := insertRecord(plant)
	indicator := insertIndicator(plant, map[string]int64{"2027-01": 7, "2027-02": 6})

	for _, testCase := range []struct {
		body                          apitest.JSON
		expectedTitle, expectedDetail string
	}{
		{buildSourceBody("record", record.ID, ""), "Final inspection", "Bore diameter 12.08 mm · Lot 2701-B"},
		{buildSourceBody("record", record.ID, "torque"), "Final inspection", "Torque 4.5, 0 · Lot 2701-B"},
		{buildSourceBody("record", record.ID, "depth"), "Final inspection", "Depth · Lot 2701-B"},
		{buildSourceBody("record", record.ID, "burrs"), "Final inspection", "Free of burrs (no) · Lot 2701-B"},
		{buildSourceBody("control_chart", record.OutputID, "bore"), "Final inspection", "Bore diameter"},
		{buildSourceBody("indicator", indicator.ID, "2027-01"), "Scrap rate", "January 2027 · 7% against a target of 5%"},
		{buildSourceBody("indicator", indicator.ID, ""), "Scrap rate", "February 2027 · 6% against a target of 5%"},
		{buildSourceBody("node", insertNode(plant).ID, ""), "Control plan", "Valve housing V2"},
		{buildSourceBody("board", insertBoard(plant).ID, ""), "Line 2", "268 pcs (red)"},
	} {
		source := createTopic(plant.Member, testCase.body).Source

		assert.Equal(t, testCase.expectedTitle, source.Title)
		assert.Equal(t, testCase.expectedDetail, source.Detail)
		assert.True(t, source.CanOpen)
	}
}

func TestCreateTopic_DefaultsSourceKeyToOutOfSpecField(t *testing.T) {
	plant := apitest.NewPlant(t)

	topic := createTopic(plant.Member, buildSourceBody("record", insertRecord(plant).ID, ""))

	assert.Equal(t, "bore", *topic.Source.Key)
}

func TestCreateTopic_RejectsInvalidSourceKey(t *testing.T) {
	plant := apitest.NewPlant(t)
	record := insertRecord(plant)

	for _, body := range []apitest.JSON{
		buildSourceBody("record", record.ID, "unknown"),
		buildSourceBody("control_chart", record.OutputID, ""),
		buildSourceBody("control_chart", record.OutputID, "burrs"),
		buildSourceBody("indicator", insertIndicator(plant, nil).ID, "2027-01"),
	} {
		assert.Contains(t, postTopic(plant.Member, body).DecodeRefusal().Fields, "source.key", body)
	}
}

func TestCreateTopic_RejectsSourceThatCallerMayNotView(t *testing.T) {
	plant := apitest.NewPlant(t)
	caller := plant.AddUser(model.RoleHead, plant.OtherDepartment)

	for _, body := range []apitest.JSON{
		buildSourceBody("indicator", insertIndicator(plant, nil).ID, ""),
		buildSourceBody("node", insertNode(plant).ID, ""),
		buildSourceBody("record", insertRecord(plant.AddOrganisation()).ID, ""),
		buildSourceBody("board", uuid.New(), ""),
	} {
		assert.Contains(t, postTopic(caller, body).DecodeRefusal().Fields, "source.id", body)
	}
}

func TestGetTopic_KeepsDescriptionOfDeletedSource(t *testing.T) {
	plant := apitest.NewPlant(t)
	node := insertNode(plant)
	topic := createTopic(plant.Member, buildSourceBody("node", node.ID, ""))
	require.NoError(t, plant.DB.Delete(&node).Error)

	source := getTopic(plant.Member, topic).Source

	assert.Equal(t, "Control plan", source.Title)
	assert.False(t, source.CanOpen)
}
