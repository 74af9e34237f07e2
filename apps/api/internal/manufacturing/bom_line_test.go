package manufacturing_test

import (
	"fmt"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/apperror"
	"rondel/internal/bom"
	"rondel/internal/openapi"
)

func buildCodes(count int) []string {
	codes := make([]string, count)
	for index := range codes {
		codes[index] = fmt.Sprintf("P%02d", index)
	}
	return codes
}

func TestCreateBomLine_RejectsCycleWithItsPath(t *testing.T) {
	f := newFixture(t, "A", "B", "C")
	f.addBomLine("A", "B", 1)
	f.addBomLine("B", "C", 1)

	for parentCode, expectedPath := range map[string]string{"A": "A → A", "B": "B → A → B", "C": "C → A → B → C"} {
		actual := f.postBomLine(parentCode, "A", 1).DecodeRefusal()
		assert.Equal(t, apperror.BomCycle, actual.Code)
		assert.Equal(t, "An item cannot contain itself: "+expectedPath+".", actual.Message)
	}
}

func TestCreateBomLine_RejectsOneOfTwoConcurrentLinesThatFormACycle(t *testing.T) {
	codes := buildCodes(20)
	f := newFixture(t, codes...)
	for index := 0; index < len(codes); index += 2 {
		var statuses [2]int
		var group sync.WaitGroup
		group.Go(func() { statuses[0] = f.postBomLine(codes[index], codes[index+1], 1).Status })
		group.Go(func() { statuses[1] = f.postBomLine(codes[index+1], codes[index], 1).Status })
		group.Wait()
		assert.ElementsMatch(t, []int{201, 409}, statuses)
	}
}

func TestCreateBomLine_RejectsJoiningChainsDeeperThan50(t *testing.T) {
	codes := buildCodes(52)
	f := newFixture(t, codes...)
	for index := range 51 {
		if index != 25 {
			f.addBomLine(codes[index], codes[index+1], 1)
		}
	}

	assert.Contains(t, f.postBomLine("P25", "P26", 1).DecodeRefusal().Message, "at most 50 levels. From P00 to P51 it would have 51.")
	assert.Equal(t, 201, f.postBomLine("P25", "P27", 1).Status)
}

func TestFindViolations_NamesTheEdgeThatClosesEachCycleOfABatch(t *testing.T) {
	codes := buildCodes(30)
	f := newFixture(t, codes...)
	f.addBomLine("P00", "P01", 1)
	var edges []bom.Edge
	for index := 1; index < 29; index++ {
		edges = append(edges, bom.Edge{ParentID: f.idByCode[codes[index]], ChildID: f.idByCode[codes[index+1]]})
	}
	edges = append(edges, bom.Edge{ParentID: f.idByCode["P02"], ChildID: f.idByCode["P00"]}, bom.Edge{ParentID: f.idByCode["P09"], ChildID: f.idByCode["P08"]})

	actual, err := bom.FindViolations(f.DB, f.Organisation.ID, edges)

	require.NoError(t, err)
	assert.Equal(t, []int{28, 29}, mapItems(actual, func(violation bom.Violation) int { return violation.EdgeIndex }))
	assert.Contains(t, actual[0].Err.Message, "P02 → P00 → P01 → P02")
}

func TestCreateBomLine_RejectsDuplicatePair(t *testing.T) {
	f := newFixture(t, "A", "B")
	f.addBomLine("A", "B", 1)

	assert.Equal(t, apperror.DuplicateKey, f.postBomLine("A", "B", 2).DecodeRefusal().Code)
}

func TestCreateBomLine_RejectsZeroQuantity(t *testing.T) {
	assert.Contains(t, newFixture(t, "A", "B").postBomLine("A", "B", 0).DecodeRefusal().Fields, "qtyPer")
}

func TestCreateBomLine_ReturnsStoredLineForRepeatedID(t *testing.T) {
	f := newFixture(t, "A", "B")
	body := apitest.JSON{"id": uuid.New(), "parentItemCode": "A", "childItemCode": "B", "qtyPer": 1}

	assert.Equal(t, 201, f.Lead.Post("/bom-lines", body).Status)
	assert.Equal(t, 200, f.Lead.Post("/bom-lines", body).Status)
}

func TestListBomLines_ExpandsTheTreeInBothDirections(t *testing.T) {
	f := newFixture(t, "A", "B", "C")
	f.addBomLine("B", "C", 1)
	f.addBomLine("A", "C", 0.25)
	f.addBomLine("A", "B", 1)
	listLines := func(query string) []string {
		return mapItems(apitest.Decode[openapi.BomLinePage](f.Member.Get("/bom-lines?"+query)).Items, func(line openapi.BomLine) string {
			return fmt.Sprint(line.ParentItemCode, line.ChildItemCode, " ", line.QtyPer, line.HasChildren, line.HasParents)
		})
	}

	assert.Equal(t, []string{"AB 1 true false", "AC 0.25 false false"}, listLines("parentMaterialId="+f.idByCode["A"].String()))
	assert.Equal(t, []string{"AC 0.25 false false", "BC 1 false true"}, listLines("childMaterialId="+f.idByCode["C"].String()))
}

func TestListBomProducts_IncludesSubassembliesOnlyInASearch(t *testing.T) {
	f := newFixture(t, "A", "B", "C", "D")
	f.addBomLine("A", "B", 1)
	f.addBomLine("B", "C", 1)

	for query, expected := range map[string][]string{"": {"A"}, "query=part": {"A", "B"}} {
		page := apitest.Decode[openapi.BomProductPage](f.Member.Get("/bom-products?" + query))
		assert.Equal(t, expected, mapItems(page.Items, func(product openapi.BomProduct) string { return product.ItemCode }))
		assert.Equal(t, 1, page.Items[0].ComponentCount)
	}
}
