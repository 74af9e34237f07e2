package httpapi_test

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apitest"
	"rondel/internal/openapi"
)

// accessLevel orders callers. Each level may call every operation of the levels below it.
type accessLevel int

const (
	anonymousLevel accessLevel = iota
	accountLevel
	memberLevel
	leadLevel
	headLevel
	managerLevel
	adminLevel
)

// operationIDsByLevel restates docs/rules/permissions.md independently of x-roles. The feature
// packages test the department and ownership rules that follow the role check.
var operationIDsByLevel = map[accessLevel]string{
	anonymousLevel: `
		getHealth login refreshSession logout register acceptInvitation requestPasswordReset resetPassword`,
	accountLevel: `
		createOrganisation changePassword getMe`,
	memberLevel: `
		listAuditEntries listBoards getBoard listBoardValues createBoardValue listBomProducts listBomLines
		getBomLine listChanges createChange getChange updateChange transitionChange tickChangeChecklistItem
		getControlChart listDepartments getDepartment listFiles uploadFile deleteFile downloadFile getHome
		listPendingActions getDoSummary listIndicators getIndicator listIndicatorActuals createIndicatorActual
		listMaterials getMaterial listMaterialChanges listMessages getUnreadMessageCount markMessagesRead
		listMilestones getMilestone getQualityOverview listMrpRuns getMrpRun listMrpItems getMrpItem
		listMrpDemands listNodes listProjectNodes getNode updateNode transitionNode getTeamBoard getOrganisation
		listOutputs listProjectOutputs getOutput getTemplateVersion listPlanLines getPlanLine listProjects
		getProject listQualityRecords createQualityRecord getQualityRecord voidQualityRecord listSalesOrders
		getSalesOrder exportSpreadsheet listStockMoves createStockMove getTopicEffect listTopics createTopic
		getTopicDefaults getTopic updateTopic transitionTopic listTopicTasks createTopicTask updateTopicTask
		deleteTopicTask listUsers getUser getTemplateCatalogueRevision`,
	leadLevel: `
		createBomLine updateBomLine deleteBomLine fixControlChartBaseline releaseControlChartBaseline
		setControlChartRules createMaterial updateMaterial createMilestone updateMilestone deleteMilestone
		listMemberWorkloads createMrpRun createNode deleteNode createOutput updateOutput createPlanLine
		updatePlanLine deletePlanLine createProject updateProject deleteProject previewProjectDeletion
		createSalesOrder updateSalesOrder transitionSalesOrder importSpreadsheet getImportSample createStockCount`,
	headLevel: `
		createBoard updateBoard deleteBoard createIndicator updateIndicator deleteIndicator reviewQualityRecord`,
	managerLevel: `
		listDepartmentPerformance`,
	adminLevel: `
		createDepartment updateDepartment deleteDepartment listInvitations createInvitation revokeInvitation
		reissueInvitation runDailyJob updateOrganisation updateUser issuePasswordReset listOpenWork`,
}

type contractOperation struct {
	*openapi3.Operation
	method, path string
}

func loadOperations(t *testing.T) map[string]contractOperation {
	t.Helper()
	document, err := openapi.GetSpec()
	require.NoError(t, err)
	operations := map[string]contractOperation{}
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			operations[operation.OperationID] = contractOperation{Operation: operation, method: method, path: path}
		}
	}
	return operations
}

// buildSamplePath fills the path parameters with values that name no stored row.
func buildSamplePath(pathTemplate string) string {
	id := uuid.NewString()
	return strings.NewReplacer(
		"{id}", id, "{itemId}", id, "{materialId}", id, "{number}", "1", "{importType}", "materials", "{resourceType}", "materials",
	).Replace(pathTemplate)
}

func TestRoleCheck_CoversEveryOperationOfTheContract(t *testing.T) {
	testedIDs := strings.Fields(strings.Join(slices.Collect(maps.Values(operationIDsByLevel)), " "))

	assert.ElementsMatch(t, slices.Collect(maps.Keys(loadOperations(t))), testedIDs)
}

func TestRoleCheck_RefusesExactlyTheCallersBelowTheLevelOfAnOperation(t *testing.T) {
	plant := apitest.NewPlant(t)
	operations := loadOperations(t)
	callersByLevel := map[accessLevel]*apitest.Client{
		anonymousLevel: plant.Anonymous, accountLevel: plant.AddAccount(), memberLevel: plant.Member,
		leadLevel: plant.Lead, headLevel: plant.Head, managerLevel: plant.Manager, adminLevel: plant.Admin,
	}

	for requiredLevel, operationIDs := range operationIDsByLevel {
		for operationID := range strings.FieldsSeq(operationIDs) {
			operation := operations[operationID]
			for level, caller := range callersByLevel {
				status := caller.SendJSON(operation.method, buildSamplePath(operation.path), nil).Status

				isRefused := status == http.StatusUnauthorized || status == http.StatusForbidden
				assert.Equal(t, level < requiredLevel, isRefused, "%s at level %d: status %d", operationID, level, status)
				assert.Less(t, status, http.StatusInternalServerError, operationID)
			}
		}
	}
}
