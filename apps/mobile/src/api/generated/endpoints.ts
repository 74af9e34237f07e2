import { baseApi as api } from "../baseApi";
export const addTagTypes = [
  "AuditEntries",
  "Users",
  "Projects",
  "Milestones",
  "Nodes",
  "Outputs",
  "Files",
  "Boards",
  "Indicators",
  "Changes",
  "Topics",
  "Materials",
  "SalesOrders",
  "Records",
  "ControlCharts",
  "Departments",
  "Organisation",
  "Invitations",
  "PlanLines",
  "BomLines",
  "Health",
  "Home",
  "StockMoves",
  "Messages",
  "Monitoring",
  "MrpRuns",
  "Session",
  "TopicEffects",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listAuditEntries: build.query<ListAuditEntriesApiResponse, ListAuditEntriesApiArg>({
        query: (queryArg) => ({
          url: `/audit-entries`,
          params: {
            refType: queryArg.refType,
            refId: queryArg.refId,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: [
          "AuditEntries",
          "Users",
          "Projects",
          "Milestones",
          "Nodes",
          "Outputs",
          "Files",
          "Boards",
          "Indicators",
          "Changes",
          "Topics",
          "Materials",
          "SalesOrders",
          "Records",
          "ControlCharts",
          "Departments",
          "Organisation",
          "Invitations",
          "PlanLines",
          "BomLines",
        ],
      }),
      listBoards: build.query<ListBoardsApiResponse, ListBoardsApiArg>({
        query: (queryArg) => ({
          url: `/boards`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            updatedSince: queryArg.updatedSince,
            query: queryArg.query,
            departmentId: queryArg.departmentId,
          },
        }),
        providesTags: ["Boards", "Departments"],
      }),
      createBoard: build.mutation<CreateBoardApiResponse, CreateBoardApiArg>({
        query: (queryArg) => ({ url: `/boards`, method: "POST", body: queryArg.boardInput }),
        invalidatesTags: ["Boards"],
      }),
      getBoard: build.query<GetBoardApiResponse, GetBoardApiArg>({
        query: (queryArg) => ({ url: `/boards/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ["Boards", "Departments"],
      }),
      updateBoard: build.mutation<UpdateBoardApiResponse, UpdateBoardApiArg>({
        query: (queryArg) => ({
          url: `/boards/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.boardPatch,
        }),
        invalidatesTags: ["Boards"],
      }),
      deleteBoard: build.mutation<DeleteBoardApiResponse, DeleteBoardApiArg>({
        query: (queryArg) => ({
          url: `/boards/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Boards"],
      }),
      listBoardValues: build.query<ListBoardValuesApiResponse, ListBoardValuesApiArg>({
        query: (queryArg) => ({
          url: `/boards/${encodeURIComponent(String(queryArg.id))}/values`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            updatedSince: queryArg.updatedSince,
          },
        }),
        providesTags: ["Boards", "Users"],
      }),
      createBoardValue: build.mutation<CreateBoardValueApiResponse, CreateBoardValueApiArg>({
        query: (queryArg) => ({
          url: `/boards/${encodeURIComponent(String(queryArg.id))}/values`,
          method: "POST",
          body: queryArg.boardValueInput,
        }),
        invalidatesTags: ["Boards"],
      }),
      listBomProducts: build.query<ListBomProductsApiResponse, ListBomProductsApiArg>({
        query: (queryArg) => ({
          url: `/bom-products`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            query: queryArg.query,
          },
        }),
        providesTags: ["BomLines", "Materials"],
      }),
      listBomLines: build.query<ListBomLinesApiResponse, ListBomLinesApiArg>({
        query: (queryArg) => ({
          url: `/bom-lines`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            updatedSince: queryArg.updatedSince,
            query: queryArg.query,
            parentMaterialId: queryArg.parentMaterialId,
            childMaterialId: queryArg.childMaterialId,
          },
        }),
        providesTags: ["BomLines", "Materials", "Users"],
      }),
      createBomLine: build.mutation<CreateBomLineApiResponse, CreateBomLineApiArg>({
        query: (queryArg) => ({ url: `/bom-lines`, method: "POST", body: queryArg.bomLineInput }),
        invalidatesTags: ["BomLines"],
      }),
      getBomLine: build.query<GetBomLineApiResponse, GetBomLineApiArg>({
        query: (queryArg) => ({ url: `/bom-lines/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ["BomLines", "Materials", "Users"],
      }),
      updateBomLine: build.mutation<UpdateBomLineApiResponse, UpdateBomLineApiArg>({
        query: (queryArg) => ({
          url: `/bom-lines/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.bomLinePatch,
        }),
        invalidatesTags: ["BomLines"],
      }),
      deleteBomLine: build.mutation<DeleteBomLineApiResponse, DeleteBomLineApiArg>({
        query: (queryArg) => ({
          url: `/bom-lines/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["BomLines"],
      }),
      listChanges: build.query<ListChangesApiResponse, ListChangesApiArg>({
        query: (queryArg) => ({
          url: `/changes`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            updatedSince: queryArg.updatedSince,
            query: queryArg.query,
            state: queryArg.state,
            type: queryArg["type"],
            productRef: queryArg.productRef,
            departmentId: queryArg.departmentId,
            mine: queryArg.mine,
          },
        }),
        providesTags: ["Changes", "Users", "Departments"],
      }),
      createChange: build.mutation<CreateChangeApiResponse, CreateChangeApiArg>({
        query: (queryArg) => ({ url: `/changes`, method: "POST", body: queryArg.changeInput }),
        invalidatesTags: ["Changes"],
      }),
      getChange: build.query<GetChangeApiResponse, GetChangeApiArg>({
        query: (queryArg) => ({ url: `/changes/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ["Changes", "Users", "Departments"],
      }),
      updateChange: build.mutation<UpdateChangeApiResponse, UpdateChangeApiArg>({
        query: (queryArg) => ({
          url: `/changes/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.changePatch,
        }),
        invalidatesTags: ["Changes"],
      }),
      transitionChange: build.mutation<TransitionChangeApiResponse, TransitionChangeApiArg>({
        query: (queryArg) => ({
          url: `/changes/${encodeURIComponent(String(queryArg.id))}/transitions`,
          method: "POST",
          body: queryArg.changeTransition,
        }),
        invalidatesTags: ["Changes"],
      }),
      tickChangeChecklistItem: build.mutation<
        TickChangeChecklistItemApiResponse,
        TickChangeChecklistItemApiArg
      >({
        query: (queryArg) => ({
          url: `/changes/${encodeURIComponent(String(queryArg.id))}/checklist/${encodeURIComponent(String(queryArg.itemId))}`,
          method: "PATCH",
          body: queryArg.changeChecklistItemPatch,
        }),
        invalidatesTags: ["Changes"],
      }),
      getControlChart: build.query<GetControlChartApiResponse, GetControlChartApiArg>({
        query: (queryArg) => ({
          url: `/outputs/${encodeURIComponent(String(queryArg.id))}/control-chart`,
          params: {
            fieldKey: queryArg.fieldKey,
            limit: queryArg.limit,
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: ["ControlCharts", "Records", "Outputs", "Projects", "Users"],
      }),
      fixControlChartBaseline: build.mutation<
        FixControlChartBaselineApiResponse,
        FixControlChartBaselineApiArg
      >({
        query: (queryArg) => ({
          url: `/outputs/${encodeURIComponent(String(queryArg.id))}/control-chart/baseline`,
          method: "POST",
          body: queryArg.controlChartBaselineInput,
        }),
        invalidatesTags: ["ControlCharts"],
      }),
      releaseControlChartBaseline: build.mutation<
        ReleaseControlChartBaselineApiResponse,
        ReleaseControlChartBaselineApiArg
      >({
        query: (queryArg) => ({
          url: `/outputs/${encodeURIComponent(String(queryArg.id))}/control-chart/baseline`,
          method: "DELETE",
          params: {
            fieldKey: queryArg.fieldKey,
          },
        }),
        invalidatesTags: ["ControlCharts"],
      }),
      setControlChartRules: build.mutation<
        SetControlChartRulesApiResponse,
        SetControlChartRulesApiArg
      >({
        query: (queryArg) => ({
          url: `/outputs/${encodeURIComponent(String(queryArg.id))}/control-chart/rules`,
          method: "POST",
          body: queryArg.controlChartRulesInput,
        }),
        invalidatesTags: ["ControlCharts"],
      }),
      listDepartments: build.query<ListDepartmentsApiResponse, ListDepartmentsApiArg>({
        query: (queryArg) => ({
          url: `/departments`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            updatedSince: queryArg.updatedSince,
            query: queryArg.query,
          },
        }),
        providesTags: ["Departments", "Users"],
      }),
      createDepartment: build.mutation<CreateDepartmentApiResponse, CreateDepartmentApiArg>({
        query: (queryArg) => ({
          url: `/departments`,
          method: "POST",
          body: queryArg.departmentInput,
        }),
        invalidatesTags: ["Departments"],
      }),
      getDepartment: build.query<GetDepartmentApiResponse, GetDepartmentApiArg>({
        query: (queryArg) => ({ url: `/departments/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ["Departments", "Users"],
      }),
      updateDepartment: build.mutation<UpdateDepartmentApiResponse, UpdateDepartmentApiArg>({
        query: (queryArg) => ({
          url: `/departments/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.departmentPatch,
        }),
        invalidatesTags: ["Departments"],
      }),
      deleteDepartment: build.mutation<DeleteDepartmentApiResponse, DeleteDepartmentApiArg>({
        query: (queryArg) => ({
          url: `/departments/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Departments"],
      }),
      listFiles: build.query<ListFilesApiResponse, ListFilesApiArg>({
        query: (queryArg) => ({
          url: `/files`,
          params: {
            parentType: queryArg.parentType,
            parentId: queryArg.parentId,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            updatedSince: queryArg.updatedSince,
          },
        }),
        providesTags: [
          "Files",
          "Projects",
          "Nodes",
          "Outputs",
          "Records",
          "Topics",
          "Changes",
          "Users",
        ],
      }),
      uploadFile: build.mutation<UploadFileApiResponse, UploadFileApiArg>({
        query: (queryArg) => ({ url: `/files`, method: "POST", body: queryArg.fileInput }),
        invalidatesTags: ["Files"],
      }),
      deleteFile: build.mutation<DeleteFileApiResponse, DeleteFileApiArg>({
        query: (queryArg) => ({
          url: `/files/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Files"],
      }),
      downloadFile: build.query<DownloadFileApiResponse, DownloadFileApiArg>({
        query: (queryArg) => ({ url: `/files/${encodeURIComponent(String(queryArg.id))}/content` }),
        providesTags: ["Files"],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["Health"],
      }),
      getHome: build.query<GetHomeApiResponse, GetHomeApiArg>({
        query: () => ({ url: `/home` }),
        providesTags: [
          "Home",
          "Nodes",
          "Projects",
          "Outputs",
          "Records",
          "Boards",
          "Indicators",
          "StockMoves",
          "Changes",
          "Topics",
          "Messages",
          "Departments",
          "Users",
          "Invitations",
          "Organisation",
        ],
      }),
      listPendingActions: build.query<ListPendingActionsApiResponse, ListPendingActionsApiArg>({
        query: (queryArg) => ({
          url: `/pending-actions`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: [
          "Home",
          "Records",
          "Nodes",
          "Projects",
          "Changes",
          "Topics",
          "Departments",
          "Users",
          "Outputs",
        ],
      }),
      getDoSummary: build.query<GetDoSummaryApiResponse, GetDoSummaryApiArg>({
        query: () => ({ url: `/do-summary` }),
        providesTags: [
          "Home",
          "Records",
          "Boards",
          "Indicators",
          "Changes",
          "SalesOrders",
          "Users",
        ],
      }),
      listIndicators: build.query<ListIndicatorsApiResponse, ListIndicatorsApiArg>({
        query: (queryArg) => ({
          url: `/indicators`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            updatedSince: queryArg.updatedSince,
            query: queryArg.query,
            departmentId: queryArg.departmentId,
          },
        }),
        providesTags: ["Indicators", "Departments"],
      }),
      createIndicator: build.mutation<CreateIndicatorApiResponse, CreateIndicatorApiArg>({
        query: (queryArg) => ({
          url: `/indicators`,
          method: "POST",
          body: queryArg.indicatorInput,
        }),
        invalidatesTags: ["Indicators"],
      }),
      getIndicator: build.query<GetIndicatorApiResponse, GetIndicatorApiArg>({
        query: (queryArg) => ({ url: `/indicators/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ["Indicators", "Departments"],
      }),
      updateIndicator: build.mutation<UpdateIndicatorApiResponse, UpdateIndicatorApiArg>({
        query: (queryArg) => ({
          url: `/indicators/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.indicatorPatch,
        }),
        invalidatesTags: ["Indicators"],
      }),
      deleteIndicator: build.mutation<DeleteIndicatorApiResponse, DeleteIndicatorApiArg>({
        query: (queryArg) => ({
          url: `/indicators/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Indicators"],
      }),
      listIndicatorActuals: build.query<
        ListIndicatorActualsApiResponse,
        ListIndicatorActualsApiArg
      >({
        query: (queryArg) => ({
          url: `/indicators/${encodeURIComponent(String(queryArg.id))}/actuals`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            updatedSince: queryArg.updatedSince,
            includeReplaced: queryArg.includeReplaced,
          },
        }),
        providesTags: ["Indicators", "Users"],
      }),
      createIndicatorActual: build.mutation<
        CreateIndicatorActualApiResponse,
        CreateIndicatorActualApiArg
      >({
        query: (queryArg) => ({
          url: `/indicators/${encodeURIComponent(String(queryArg.id))}/actuals`,
          method: "POST",
          body: queryArg.indicatorActualInput,
        }),
        invalidatesTags: ["Indicators"],
      }),
      listInvitations: build.query<ListInvitationsApiResponse, ListInvitationsApiArg>({
        query: (queryArg) => ({
          url: `/invitations`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            updatedSince: queryArg.updatedSince,
            query: queryArg.query,
          },
        }),
        providesTags: ["Invitations", "Departments"],
      }),
      createInvitation: build.mutation<CreateInvitationApiResponse, CreateInvitationApiArg>({
        query: (queryArg) => ({
          url: `/invitations`,
          method: "POST",
          body: queryArg.invitationInput,
        }),
        invalidatesTags: ["Invitations"],
      }),
      revokeInvitation: build.mutation<RevokeInvitationApiResponse, RevokeInvitationApiArg>({
        query: (queryArg) => ({
          url: `/invitations/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Invitations"],
      }),
      reissueInvitation: build.mutation<ReissueInvitationApiResponse, ReissueInvitationApiArg>({
        query: (queryArg) => ({
          url: `/invitations/${encodeURIComponent(String(queryArg.id))}/reissue`,
          method: "POST",
        }),
        invalidatesTags: ["Invitations"],
      }),
      listMaterials: build.query<ListMaterialsApiResponse, ListMaterialsApiArg>({
        query: (queryArg) => ({
          url: `/materials`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            updatedSince: queryArg.updatedSince,
            query: queryArg.query,
            archived: queryArg.archived,
          },
        }),
        providesTags: ["Materials", "StockMoves", "Users"],
      }),
      createMaterial: build.mutation<CreateMaterialApiResponse, CreateMaterialApiArg>({
        query: (queryArg) => ({ url: `/materials`, method: "POST", body: queryArg.materialInput }),
        invalidatesTags: ["Materials", "StockMoves"],
      }),
      getMaterial: build.query<GetMaterialApiResponse, GetMaterialApiArg>({
        query: (queryArg) => ({ url: `/materials/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ["Materials", "StockMoves", "Users"],
      }),
      updateMaterial: build.mutation<UpdateMaterialApiResponse, UpdateMaterialApiArg>({
        query: (queryArg) => ({
          url: `/materials/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.materialPatch,
        }),
        invalidatesTags: ["Materials"],
      }),
      listMaterialChanges: build.query<ListMaterialChangesApiResponse, ListMaterialChangesApiArg>({
        query: (queryArg) => ({
          url: `/material-changes`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Materials", "StockMoves"],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: (queryArg) => ({
          url: `/messages`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            updatedSince: queryArg.updatedSince,
            module: queryArg["module"],
            kind: queryArg.kind,
            unread: queryArg.unread,
          },
        }),
        providesTags: ["Messages", "Projects", "Nodes", "Outputs"],
      }),
      getUnreadMessageCount: build.query<
        GetUnreadMessageCountApiResponse,
        GetUnreadMessageCountApiArg
      >({
        query: () => ({ url: `/messages/unread-count` }),
        providesTags: ["Messages"],
      }),
      markMessagesRead: build.mutation<MarkMessagesReadApiResponse, MarkMessagesReadApiArg>({
        query: (queryArg) => ({
          url: `/messages/read`,
          method: "POST",
          body: queryArg.messageSelection,
        }),
        invalidatesTags: ["Messages"],
      }),
      runDailyJob: build.mutation<RunDailyJobApiResponse, RunDailyJobApiArg>({
        query: () => ({ url: `/jobs/daily`, method: "POST" }),
        invalidatesTags: ["Messages"],
      }),
      listMilestones: build.query<ListMilestonesApiResponse, ListMilestonesApiArg>({
        query: (queryArg) => ({
          url: `/projects/${encodeURIComponent(String(queryArg.id))}/milestones`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            updatedSince: queryArg.updatedSince,
          },
        }),
        providesTags: ["Milestones", "Nodes", "Projects"],
      }),
      createMilestone: build.mutation<CreateMilestoneApiResponse, CreateMilestoneApiArg>({
        query: (queryArg) => ({
          url: `/projects/${encodeURIComponent(String(queryArg.id))}/milestones`,
          method: "POST",
          body: queryArg.milestoneInput,
        }),
        invalidatesTags: ["Milestones"],
      }),
      getMilestone: build.query<GetMilestoneApiResponse, GetMilestoneApiArg>({
        query: (queryArg) => ({ url: `/milestones/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ["Milestones", "Nodes", "Projects"],
      }),
      updateMilestone: build.mutation<UpdateMilestoneApiResponse, UpdateMilestoneApiArg>({
        query: (queryArg) => ({
          url: `/milestones/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.milestonePatch,
        }),
        invalidatesTags: ["Milestones"],
      }),
      deleteMilestone: build.mutation<DeleteMilestoneApiResponse, DeleteMilestoneApiArg>({
        query: (queryArg) => ({
          url: `/milestones/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Milestones", "Nodes"],
      }),
      listMemberWorkloads: build.query<ListMemberWorkloadsApiResponse, ListMemberWorkloadsApiArg>({
        query: (queryArg) => ({
          url: `/monitoring/members`,
          params: {
            departmentId: queryArg.departmentId,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Monitoring", "Nodes", "Projects", "Users"],
      }),
      listDepartmentPerformance: build.query<
        ListDepartmentPerformanceApiResponse,
        ListDepartmentPerformanceApiArg
      >({
        query: (queryArg) => ({
          url: `/monitoring/departments`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Monitoring", "Nodes", "Projects", "Users", "Departments"],
      }),
      getQualityOverview: build.query<GetQualityOverviewApiResponse, GetQualityOverviewApiArg>({
        query: (queryArg) => ({
          url: `/monitoring/quality`,
          params: {
            departmentId: queryArg.departmentId,
            dayCount: queryArg.dayCount,
            violatingFieldLimit: queryArg.violatingFieldLimit,
          },
        }),
        providesTags: ["Monitoring", "Records", "Outputs", "ControlCharts", "Users"],
      }),
      listMrpRuns: build.query<ListMrpRunsApiResponse, ListMrpRunsApiArg>({
        query: () => ({ url: `/mrp-runs` }),
        providesTags: ["MrpRuns", "PlanLines", "BomLines", "Materials", "StockMoves", "Users"],
      }),
      createMrpRun: build.mutation<CreateMrpRunApiResponse, CreateMrpRunApiArg>({
        query: () => ({ url: `/mrp-runs`, method: "POST" }),
        invalidatesTags: ["MrpRuns"],
      }),
      getMrpRun: build.query<GetMrpRunApiResponse, GetMrpRunApiArg>({
        query: (queryArg) => ({ url: `/mrp-runs/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ["MrpRuns", "PlanLines", "BomLines", "Materials", "StockMoves", "Users"],
      }),
      listMrpItems: build.query<ListMrpItemsApiResponse, ListMrpItemsApiArg>({
        query: (queryArg) => ({
          url: `/mrp-runs/${encodeURIComponent(String(queryArg.id))}/items`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            query: queryArg.query,
            isShort: queryArg.isShort,
            isLate: queryArg.isLate,
          },
        }),
        providesTags: ["MrpRuns"],
      }),
      getMrpItem: build.query<GetMrpItemApiResponse, GetMrpItemApiArg>({
        query: (queryArg) => ({
          url: `/mrp-runs/${encodeURIComponent(String(queryArg.id))}/items/${encodeURIComponent(String(queryArg.materialId))}`,
        }),
        providesTags: ["MrpRuns", "PlanLines", "BomLines", "Materials", "StockMoves", "Users"],
      }),
      listMrpDemands: build.query<ListMrpDemandsApiResponse, ListMrpDemandsApiArg>({
        query: (queryArg) => ({
          url: `/mrp-runs/${encodeURIComponent(String(queryArg.id))}/items/${encodeURIComponent(String(queryArg.materialId))}/demands`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["MrpRuns"],
      }),
      listNodes: build.query<ListNodesApiResponse, ListNodesApiArg>({
        query: (queryArg) => ({
          url: `/nodes`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            updatedSince: queryArg.updatedSince,
            query: queryArg.query,
            ownerId: queryArg.ownerId,
            departmentId: queryArg.departmentId,
            projectId: queryArg.projectId,
            milestoneId: queryArg.milestoneId,
            state: queryArg.state,
            open: queryArg.open,
            overdue: queryArg.overdue,
            unassigned: queryArg.unassigned,
            due: queryArg.due,
            onTime: queryArg.onTime,
          },
        }),
        providesTags: ["Nodes", "Projects", "Milestones", "Users", "Departments"],
      }),
      listProjectNodes: build.query<ListProjectNodesApiResponse, ListProjectNodesApiArg>({
        query: (queryArg) => ({
          url: `/projects/${encodeURIComponent(String(queryArg.id))}/nodes`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            updatedSince: queryArg.updatedSince,
          },
        }),
        providesTags: ["Nodes", "Projects", "Milestones", "Users", "Departments"],
      }),
      createNode: build.mutation<CreateNodeApiResponse, CreateNodeApiArg>({
        query: (queryArg) => ({
          url: `/projects/${encodeURIComponent(String(queryArg.id))}/nodes`,
          method: "POST",
          body: queryArg.nodeInput,
        }),
        invalidatesTags: ["Nodes"],
      }),
      getNode: build.query<GetNodeApiResponse, GetNodeApiArg>({
        query: (queryArg) => ({ url: `/nodes/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ["Nodes", "Projects", "Milestones", "Users", "Departments"],
      }),
      updateNode: build.mutation<UpdateNodeApiResponse, UpdateNodeApiArg>({
        query: (queryArg) => ({
          url: `/nodes/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.nodePatch,
        }),
        invalidatesTags: ["Nodes"],
      }),
      deleteNode: build.mutation<DeleteNodeApiResponse, DeleteNodeApiArg>({
        query: (queryArg) => ({
          url: `/nodes/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Nodes", "Files"],
      }),
      transitionNode: build.mutation<TransitionNodeApiResponse, TransitionNodeApiArg>({
        query: (queryArg) => ({
          url: `/nodes/${encodeURIComponent(String(queryArg.id))}/transitions`,
          method: "POST",
          body: queryArg.nodeTransitionInput,
        }),
        invalidatesTags: ["Nodes"],
      }),
      getTeamBoard: build.query<GetTeamBoardApiResponse, GetTeamBoardApiArg>({
        query: (queryArg) => ({
          url: `/team-board`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            departmentId: queryArg.departmentId,
            projectId: queryArg.projectId,
          },
        }),
        providesTags: ["Nodes", "Projects", "Users"],
      }),
      createOrganisation: build.mutation<CreateOrganisationApiResponse, CreateOrganisationApiArg>({
        query: (queryArg) => ({
          url: `/organisation`,
          method: "POST",
          body: queryArg.organisationInput,
        }),
        invalidatesTags: ["Organisation", "Users"],
      }),
      getOrganisation: build.query<GetOrganisationApiResponse, GetOrganisationApiArg>({
        query: () => ({ url: `/organisation` }),
        providesTags: ["Organisation"],
      }),
      updateOrganisation: build.mutation<UpdateOrganisationApiResponse, UpdateOrganisationApiArg>({
        query: (queryArg) => ({
          url: `/organisation`,
          method: "PATCH",
          body: queryArg.organisationPatch,
        }),
        invalidatesTags: ["Organisation"],
      }),
      listOutputs: build.query<ListOutputsApiResponse, ListOutputsApiArg>({
        query: (queryArg) => ({
          url: `/outputs`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            updatedSince: queryArg.updatedSince,
            query: queryArg.query,
            kind: queryArg.kind,
            templatesOnly: queryArg.templatesOnly,
            archived: queryArg.archived,
          },
        }),
        providesTags: ["Outputs", "Files", "Projects", "Departments", "Users"],
      }),
      listProjectOutputs: build.query<ListProjectOutputsApiResponse, ListProjectOutputsApiArg>({
        query: (queryArg) => ({
          url: `/projects/${encodeURIComponent(String(queryArg.id))}/outputs`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            updatedSince: queryArg.updatedSince,
            query: queryArg.query,
            kind: queryArg.kind,
          },
        }),
        providesTags: ["Outputs", "Files", "Projects", "Departments", "Users"],
      }),
      createOutput: build.mutation<CreateOutputApiResponse, CreateOutputApiArg>({
        query: (queryArg) => ({
          url: `/projects/${encodeURIComponent(String(queryArg.id))}/outputs`,
          method: "POST",
          body: queryArg.outputInput,
        }),
        invalidatesTags: ["Outputs"],
      }),
      getOutput: build.query<GetOutputApiResponse, GetOutputApiArg>({
        query: (queryArg) => ({ url: `/outputs/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ["Outputs", "Files", "Projects", "Departments", "Users"],
      }),
      updateOutput: build.mutation<UpdateOutputApiResponse, UpdateOutputApiArg>({
        query: (queryArg) => ({
          url: `/outputs/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.outputPatch,
        }),
        invalidatesTags: ["Outputs"],
      }),
      getTemplateVersion: build.query<GetTemplateVersionApiResponse, GetTemplateVersionApiArg>({
        query: (queryArg) => ({
          url: `/outputs/${encodeURIComponent(String(queryArg.id))}/versions/${encodeURIComponent(String(queryArg["number"]))}`,
        }),
        providesTags: ["Outputs"],
      }),
      listPlanLines: build.query<ListPlanLinesApiResponse, ListPlanLinesApiArg>({
        query: (queryArg) => ({
          url: `/plan-lines`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            updatedSince: queryArg.updatedSince,
            query: queryArg.query,
            type: queryArg["type"],
            materialId: queryArg.materialId,
            fromPeriodKey: queryArg.fromPeriodKey,
            toPeriodKey: queryArg.toPeriodKey,
            isOpen: queryArg.isOpen,
          },
        }),
        providesTags: ["PlanLines", "Materials", "SalesOrders", "Users"],
      }),
      createPlanLine: build.mutation<CreatePlanLineApiResponse, CreatePlanLineApiArg>({
        query: (queryArg) => ({ url: `/plan-lines`, method: "POST", body: queryArg.planLineInput }),
        invalidatesTags: ["PlanLines"],
      }),
      getPlanLine: build.query<GetPlanLineApiResponse, GetPlanLineApiArg>({
        query: (queryArg) => ({ url: `/plan-lines/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ["PlanLines", "Materials", "SalesOrders", "Users"],
      }),
      updatePlanLine: build.mutation<UpdatePlanLineApiResponse, UpdatePlanLineApiArg>({
        query: (queryArg) => ({
          url: `/plan-lines/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.planLinePatch,
        }),
        invalidatesTags: ["PlanLines"],
      }),
      deletePlanLine: build.mutation<DeletePlanLineApiResponse, DeletePlanLineApiArg>({
        query: (queryArg) => ({
          url: `/plan-lines/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["PlanLines"],
      }),
      listProjects: build.query<ListProjectsApiResponse, ListProjectsApiArg>({
        query: (queryArg) => ({
          url: `/projects`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            updatedSince: queryArg.updatedSince,
            query: queryArg.query,
            scope: queryArg.scope,
            departmentId: queryArg.departmentId,
            ownerId: queryArg.ownerId,
            unassigned: queryArg.unassigned,
          },
        }),
        providesTags: ["Projects", "Milestones", "Nodes", "Outputs", "Users", "Departments"],
      }),
      createProject: build.mutation<CreateProjectApiResponse, CreateProjectApiArg>({
        query: (queryArg) => ({ url: `/projects`, method: "POST", body: queryArg.projectInput }),
        invalidatesTags: ["Projects"],
      }),
      getProject: build.query<GetProjectApiResponse, GetProjectApiArg>({
        query: (queryArg) => ({ url: `/projects/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ["Projects", "Milestones", "Nodes", "Outputs", "Users", "Departments"],
      }),
      updateProject: build.mutation<UpdateProjectApiResponse, UpdateProjectApiArg>({
        query: (queryArg) => ({
          url: `/projects/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.projectPatch,
        }),
        invalidatesTags: ["Projects"],
      }),
      deleteProject: build.mutation<DeleteProjectApiResponse, DeleteProjectApiArg>({
        query: (queryArg) => ({
          url: `/projects/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Projects", "Milestones", "Nodes", "Outputs", "Files"],
      }),
      previewProjectDeletion: build.query<
        PreviewProjectDeletionApiResponse,
        PreviewProjectDeletionApiArg
      >({
        query: (queryArg) => ({
          url: `/projects/${encodeURIComponent(String(queryArg.id))}/deletion-preview`,
        }),
        providesTags: ["Projects", "Milestones", "Nodes", "Outputs", "Files"],
      }),
      listQualityRecords: build.query<ListQualityRecordsApiResponse, ListQualityRecordsApiArg>({
        query: (queryArg) => ({
          url: `/quality-records`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            updatedSince: queryArg.updatedSince,
            query: queryArg.query,
            outputId: queryArg.outputId,
            materialId: queryArg.materialId,
            departmentId: queryArg.departmentId,
            lot: queryArg.lot,
            from: queryArg["from"],
            to: queryArg.to,
            verdict: queryArg.verdict,
            awaitingReview: queryArg.awaitingReview,
            mine: queryArg.mine,
          },
        }),
        providesTags: ["Records", "Outputs", "Projects", "Departments", "Users", "Materials"],
      }),
      createQualityRecord: build.mutation<
        CreateQualityRecordApiResponse,
        CreateQualityRecordApiArg
      >({
        query: (queryArg) => ({
          url: `/quality-records`,
          method: "POST",
          body: queryArg.qualityRecordInput,
        }),
        invalidatesTags: ["Records"],
      }),
      getQualityRecord: build.query<GetQualityRecordApiResponse, GetQualityRecordApiArg>({
        query: (queryArg) => ({
          url: `/quality-records/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["Records", "Outputs", "Projects", "Departments", "Users", "Materials"],
      }),
      reviewQualityRecord: build.mutation<
        ReviewQualityRecordApiResponse,
        ReviewQualityRecordApiArg
      >({
        query: (queryArg) => ({
          url: `/quality-records/${encodeURIComponent(String(queryArg.id))}/review`,
          method: "POST",
          body: queryArg.qualityRecordReviewInput,
        }),
        invalidatesTags: ["Records"],
      }),
      voidQualityRecord: build.mutation<VoidQualityRecordApiResponse, VoidQualityRecordApiArg>({
        query: (queryArg) => ({
          url: `/quality-records/${encodeURIComponent(String(queryArg.id))}/void`,
          method: "POST",
          body: queryArg.qualityRecordVoidInput,
        }),
        invalidatesTags: ["Records"],
      }),
      listSalesOrders: build.query<ListSalesOrdersApiResponse, ListSalesOrdersApiArg>({
        query: (queryArg) => ({
          url: `/sales-orders`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            updatedSince: queryArg.updatedSince,
            query: queryArg.query,
            status: queryArg.status,
            materialId: queryArg.materialId,
          },
        }),
        providesTags: ["SalesOrders", "Materials", "Users"],
      }),
      createSalesOrder: build.mutation<CreateSalesOrderApiResponse, CreateSalesOrderApiArg>({
        query: (queryArg) => ({
          url: `/sales-orders`,
          method: "POST",
          body: queryArg.salesOrderInput,
        }),
        invalidatesTags: ["SalesOrders"],
      }),
      getSalesOrder: build.query<GetSalesOrderApiResponse, GetSalesOrderApiArg>({
        query: (queryArg) => ({ url: `/sales-orders/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ["SalesOrders", "Materials", "Users"],
      }),
      updateSalesOrder: build.mutation<UpdateSalesOrderApiResponse, UpdateSalesOrderApiArg>({
        query: (queryArg) => ({
          url: `/sales-orders/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.salesOrderPatch,
        }),
        invalidatesTags: ["SalesOrders"],
      }),
      transitionSalesOrder: build.mutation<
        TransitionSalesOrderApiResponse,
        TransitionSalesOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/sales-orders/${encodeURIComponent(String(queryArg.id))}/transitions`,
          method: "POST",
          body: queryArg.salesOrderTransition,
        }),
        invalidatesTags: ["SalesOrders"],
      }),
      login: build.mutation<LoginApiResponse, LoginApiArg>({
        query: (queryArg) => ({ url: `/auth/login`, method: "POST", body: queryArg.credentials }),
        invalidatesTags: ["Session"],
      }),
      refreshSession: build.mutation<RefreshSessionApiResponse, RefreshSessionApiArg>({
        query: (queryArg) => ({
          url: `/auth/refresh`,
          method: "POST",
          body: queryArg.refreshTokenInput,
        }),
        invalidatesTags: ["Session"],
      }),
      logout: build.mutation<LogoutApiResponse, LogoutApiArg>({
        query: (queryArg) => ({
          url: `/auth/logout`,
          method: "POST",
          body: queryArg.refreshTokenInput,
        }),
        invalidatesTags: ["Session"],
      }),
      register: build.mutation<RegisterApiResponse, RegisterApiArg>({
        query: (queryArg) => ({
          url: `/auth/register`,
          method: "POST",
          body: queryArg.registration,
        }),
        invalidatesTags: ["Session"],
      }),
      acceptInvitation: build.mutation<AcceptInvitationApiResponse, AcceptInvitationApiArg>({
        query: (queryArg) => ({
          url: `/auth/accept-invitation`,
          method: "POST",
          body: queryArg.invitationAcceptance,
        }),
        invalidatesTags: ["Session"],
      }),
      requestPasswordReset: build.mutation<
        RequestPasswordResetApiResponse,
        RequestPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/request-password-reset`,
          method: "POST",
          body: queryArg.passwordResetRequest,
        }),
        invalidatesTags: ["Session"],
      }),
      resetPassword: build.mutation<ResetPasswordApiResponse, ResetPasswordApiArg>({
        query: (queryArg) => ({
          url: `/auth/reset-password`,
          method: "POST",
          body: queryArg.passwordResetInput,
        }),
        invalidatesTags: ["Session"],
      }),
      changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
        query: (queryArg) => ({
          url: `/auth/change-password`,
          method: "POST",
          body: queryArg.passwordChange,
        }),
        invalidatesTags: ["Session"],
      }),
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["Users", "Organisation", "Departments"],
      }),
      importSpreadsheet: build.mutation<ImportSpreadsheetApiResponse, ImportSpreadsheetApiArg>({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.importType))}`,
          method: "POST",
          body: queryArg.importForm,
          params: {
            dryRun: queryArg.dryRun,
          },
        }),
        invalidatesTags: [
          "Materials",
          "StockMoves",
          "SalesOrders",
          "PlanLines",
          "BomLines",
          "MrpRuns",
        ],
      }),
      getImportSample: build.query<GetImportSampleApiResponse, GetImportSampleApiArg>({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.importType))}/sample`,
        }),
        providesTags: ["Materials"],
      }),
      exportSpreadsheet: build.query<ExportSpreadsheetApiResponse, ExportSpreadsheetApiArg>({
        query: (queryArg) => ({
          url: `/exports/${encodeURIComponent(String(queryArg.resourceType))}`,
          params: {
            query: queryArg.query,
            materialId: queryArg.materialId,
            departmentId: queryArg.departmentId,
            from: queryArg["from"],
            to: queryArg.to,
            type: queryArg["type"],
            status: queryArg.status,
            outputId: queryArg.outputId,
            lot: queryArg.lot,
            verdict: queryArg.verdict,
            awaitingReview: queryArg.awaitingReview,
            mine: queryArg.mine,
            changeState: queryArg.changeState,
            changeType: queryArg.changeType,
            productRef: queryArg.productRef,
            module: queryArg["module"],
            kind: queryArg.kind,
            topicState: queryArg.topicState,
            unclosed: queryArg.unclosed,
            role: queryArg.role,
            indicatorId: queryArg.indicatorId,
            runId: queryArg.runId,
          },
        }),
        providesTags: [
          "Materials",
          "StockMoves",
          "SalesOrders",
          "PlanLines",
          "BomLines",
          "MrpRuns",
          "Records",
          "Indicators",
          "Changes",
          "Topics",
        ],
      }),
      listStockMoves: build.query<ListStockMovesApiResponse, ListStockMovesApiArg>({
        query: (queryArg) => ({
          url: `/stock-moves`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            updatedSince: queryArg.updatedSince,
            materialId: queryArg.materialId,
            by: queryArg.by,
            comment: queryArg.comment,
          },
        }),
        providesTags: ["StockMoves", "Materials", "Users"],
      }),
      createStockMove: build.mutation<CreateStockMoveApiResponse, CreateStockMoveApiArg>({
        query: (queryArg) => ({
          url: `/stock-moves`,
          method: "POST",
          body: queryArg.stockMoveInput,
        }),
        invalidatesTags: ["StockMoves"],
      }),
      createStockCount: build.mutation<CreateStockCountApiResponse, CreateStockCountApiArg>({
        query: (queryArg) => ({
          url: `/materials/${encodeURIComponent(String(queryArg.id))}/counts`,
          method: "POST",
          body: queryArg.stockCountInput,
        }),
        invalidatesTags: ["StockMoves"],
      }),
      getTemplateCatalogueRevision: build.query<
        GetTemplateCatalogueRevisionApiResponse,
        GetTemplateCatalogueRevisionApiArg
      >({
        query: () => ({ url: `/template-catalogue/revision` }),
        providesTags: ["Outputs", "Files", "Projects", "Departments", "Users"],
      }),
      getTopicEffect: build.query<GetTopicEffectApiResponse, GetTopicEffectApiArg>({
        query: (queryArg) => ({ url: `/topics/${encodeURIComponent(String(queryArg.id))}/effect` }),
        providesTags: ["TopicEffects", "Topics", "Records", "Outputs", "Indicators", "Boards"],
      }),
      listTopics: build.query<ListTopicsApiResponse, ListTopicsApiArg>({
        query: (queryArg) => ({
          url: `/topics`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            updatedSince: queryArg.updatedSince,
            query: queryArg.query,
            module: queryArg["module"],
            kind: queryArg.kind,
            state: queryArg.state,
            unclosed: queryArg.unclosed,
            role: queryArg.role,
            departmentId: queryArg.departmentId,
            sourceType: queryArg.sourceType,
            sourceId: queryArg.sourceId,
            sourceKey: queryArg.sourceKey,
          },
        }),
        providesTags: ["Topics", "Users", "Departments"],
      }),
      createTopic: build.mutation<CreateTopicApiResponse, CreateTopicApiArg>({
        query: (queryArg) => ({ url: `/topics`, method: "POST", body: queryArg.topicInput }),
        invalidatesTags: ["Topics"],
      }),
      getTopicDefaults: build.query<GetTopicDefaultsApiResponse, GetTopicDefaultsApiArg>({
        query: (queryArg) => ({
          url: `/topic-defaults`,
          params: {
            sourceType: queryArg.sourceType,
            sourceId: queryArg.sourceId,
            sourceKey: queryArg.sourceKey,
          },
        }),
        providesTags: ["Topics", "Departments"],
      }),
      getTopic: build.query<GetTopicApiResponse, GetTopicApiArg>({
        query: (queryArg) => ({ url: `/topics/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: [
          "Topics",
          "Users",
          "Departments",
          "Projects",
          "Nodes",
          "Outputs",
          "Boards",
          "Indicators",
        ],
      }),
      updateTopic: build.mutation<UpdateTopicApiResponse, UpdateTopicApiArg>({
        query: (queryArg) => ({
          url: `/topics/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.topicPatch,
        }),
        invalidatesTags: ["Topics"],
      }),
      transitionTopic: build.mutation<TransitionTopicApiResponse, TransitionTopicApiArg>({
        query: (queryArg) => ({
          url: `/topics/${encodeURIComponent(String(queryArg.id))}/transitions`,
          method: "POST",
          body: queryArg.topicTransition,
        }),
        invalidatesTags: ["Topics"],
      }),
      listTopicTasks: build.query<ListTopicTasksApiResponse, ListTopicTasksApiArg>({
        query: (queryArg) => ({
          url: `/topics/${encodeURIComponent(String(queryArg.id))}/tasks`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            updatedSince: queryArg.updatedSince,
          },
        }),
        providesTags: ["Topics", "Users"],
      }),
      createTopicTask: build.mutation<CreateTopicTaskApiResponse, CreateTopicTaskApiArg>({
        query: (queryArg) => ({
          url: `/topics/${encodeURIComponent(String(queryArg.id))}/tasks`,
          method: "POST",
          body: queryArg.topicTaskInput,
        }),
        invalidatesTags: ["Topics"],
      }),
      updateTopicTask: build.mutation<UpdateTopicTaskApiResponse, UpdateTopicTaskApiArg>({
        query: (queryArg) => ({
          url: `/topic-tasks/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.topicTaskPatch,
        }),
        invalidatesTags: ["Topics"],
      }),
      deleteTopicTask: build.mutation<DeleteTopicTaskApiResponse, DeleteTopicTaskApiArg>({
        query: (queryArg) => ({
          url: `/topic-tasks/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Topics"],
      }),
      listUsers: build.query<ListUsersApiResponse, ListUsersApiArg>({
        query: (queryArg) => ({
          url: `/users`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            updatedSince: queryArg.updatedSince,
            query: queryArg.query,
            departmentId: queryArg.departmentId,
            role: queryArg.role,
            excludedRole: queryArg.excludedRole,
            active: queryArg.active,
          },
        }),
        providesTags: ["Users", "Departments"],
      }),
      getUser: build.query<GetUserApiResponse, GetUserApiArg>({
        query: (queryArg) => ({ url: `/users/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ["Users", "Departments"],
      }),
      updateUser: build.mutation<UpdateUserApiResponse, UpdateUserApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.userPatch,
        }),
        invalidatesTags: ["Users", "Departments", "Invitations", "Projects", "Nodes", "Topics"],
      }),
      issuePasswordReset: build.mutation<IssuePasswordResetApiResponse, IssuePasswordResetApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/password-reset`,
          method: "POST",
        }),
        invalidatesTags: ["Users"],
      }),
      listOpenWork: build.query<ListOpenWorkApiResponse, ListOpenWorkApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/open-work`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Users", "Projects", "Nodes", "Topics"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type ListAuditEntriesApiResponse =
  /** status 200 One page of audit entries. */ AuditEntryPage;
export type ListAuditEntriesApiArg = {
  refType: RefType;
  refId: string;
  limit?: number;
  cursor?: string;
};
export type ListBoardsApiResponse = /** status 200 One page of boards. */ BoardPage;
export type ListBoardsApiArg = {
  limit?: number;
  cursor?: string;
  updatedSince?: string;
  query?: string;
  departmentId?: string;
};
export type CreateBoardApiResponse =
  | /** status 200 The board that already has this id. */ Board
  | /** status 201 The new board. */ Board;
export type CreateBoardApiArg = {
  boardInput: BoardInput;
};
export type GetBoardApiResponse = /** status 200 The board. */ Board;
export type GetBoardApiArg = {
  id: string;
};
export type UpdateBoardApiResponse = /** status 200 The updated board. */ Board;
export type UpdateBoardApiArg = {
  id: string;
  boardPatch: BoardPatch;
};
export type DeleteBoardApiResponse = unknown;
export type DeleteBoardApiArg = {
  id: string;
};
export type ListBoardValuesApiResponse = /** status 200 One page of values. */ BoardValuePage;
export type ListBoardValuesApiArg = {
  id: string;
  limit?: number;
  cursor?: string;
  updatedSince?: string;
};
export type CreateBoardValueApiResponse =
  | /** status 200 The value that already has this clientId. */ BoardValue
  | /** status 201 The new value. */ BoardValue;
export type CreateBoardValueApiArg = {
  id: string;
  boardValueInput: BoardValueInput;
};
export type ListBomProductsApiResponse = /** status 200 One page of products. */ BomProductPage;
export type ListBomProductsApiArg = {
  limit?: number;
  cursor?: string;
  query?: string;
};
export type ListBomLinesApiResponse = /** status 200 One page of BOM lines. */ BomLinePage;
export type ListBomLinesApiArg = {
  limit?: number;
  cursor?: string;
  updatedSince?: string;
  query?: string;
  parentMaterialId?: string;
  childMaterialId?: string;
};
export type CreateBomLineApiResponse =
  | /** status 200 The BOM line that already has this id. */ BomLine
  | /** status 201 The new BOM line. */ BomLine;
export type CreateBomLineApiArg = {
  bomLineInput: BomLineInput;
};
export type GetBomLineApiResponse = /** status 200 The BOM line. */ BomLine;
export type GetBomLineApiArg = {
  id: string;
};
export type UpdateBomLineApiResponse = /** status 200 The updated BOM line. */ BomLine;
export type UpdateBomLineApiArg = {
  id: string;
  bomLinePatch: BomLinePatch;
};
export type DeleteBomLineApiResponse = unknown;
export type DeleteBomLineApiArg = {
  id: string;
};
export type ListChangesApiResponse = /** status 200 One page of changes. */ ChangePage;
export type ListChangesApiArg = {
  limit?: number;
  cursor?: string;
  updatedSince?: string;
  query?: string;
  state?: ChangeState;
  type?: ChangeType;
  /** Matches the whole value, ignoring case. */
  productRef?: ShortText;
  departmentId?: string;
  /** Keeps the changes that the caller created. */
  mine?: boolean;
};
export type CreateChangeApiResponse =
  | /** status 200 The change that already has this id. */ Change
  | /** status 201 The new change. */ Change;
export type CreateChangeApiArg = {
  changeInput: ChangeInput;
};
export type GetChangeApiResponse = /** status 200 The change. */ Change;
export type GetChangeApiArg = {
  id: string;
};
export type UpdateChangeApiResponse = /** status 200 The updated change. */ Change;
export type UpdateChangeApiArg = {
  id: string;
  changePatch: ChangePatch;
};
export type TransitionChangeApiResponse = /** status 200 The change in its new state. */ Change;
export type TransitionChangeApiArg = {
  id: string;
  changeTransition: ChangeTransition;
};
export type TickChangeChecklistItemApiResponse =
  /** status 200 The change, with its version unchanged. */ Change;
export type TickChangeChecklistItemApiArg = {
  id: string;
  itemId: string;
  changeChecklistItemPatch: ChangeChecklistItemPatch;
};
export type GetControlChartApiResponse = /** status 200 The chart. */ ControlChart;
export type GetControlChartApiArg = {
  id: string;
  /** Defaults to the field of the latest rule violation message, else the first number field. */
  fieldKey?: ShortText;
  /** The number of latest points. Defaults to 100. */
  limit?: number;
  from?: string;
  to?: string;
};
export type FixControlChartBaselineApiResponse = /** status 200 The chart. */ ControlChart;
export type FixControlChartBaselineApiArg = {
  id: string;
  controlChartBaselineInput: ControlChartBaselineInput;
};
export type ReleaseControlChartBaselineApiResponse = /** status 200 The chart. */ ControlChart;
export type ReleaseControlChartBaselineApiArg = {
  id: string;
  fieldKey: ShortText;
};
export type SetControlChartRulesApiResponse = /** status 200 The chart. */ ControlChart;
export type SetControlChartRulesApiArg = {
  id: string;
  controlChartRulesInput: ControlChartRulesInput;
};
export type ListDepartmentsApiResponse = /** status 200 One page of departments. */ DepartmentPage;
export type ListDepartmentsApiArg = {
  limit?: number;
  cursor?: string;
  updatedSince?: string;
  query?: string;
};
export type CreateDepartmentApiResponse =
  | /** status 200 The department that already has this id. */ Department
  | /** status 201 The new department. */ Department;
export type CreateDepartmentApiArg = {
  departmentInput: DepartmentInput;
};
export type GetDepartmentApiResponse = /** status 200 The department. */ Department;
export type GetDepartmentApiArg = {
  id: string;
};
export type UpdateDepartmentApiResponse = /** status 200 The updated department. */ Department;
export type UpdateDepartmentApiArg = {
  id: string;
  departmentPatch: DepartmentPatch;
};
export type DeleteDepartmentApiResponse = unknown;
export type DeleteDepartmentApiArg = {
  id: string;
};
export type ListFilesApiResponse = /** status 200 One page of files. */ FileRecordPage;
export type ListFilesApiArg = {
  parentType: FileParentType;
  parentId: string;
  limit?: number;
  cursor?: string;
  updatedSince?: string;
};
export type UploadFileApiResponse =
  | /** status 200 The file that already has this id. */ FileRecord
  | /** status 201 The new file. */ FileRecord;
export type UploadFileApiArg = {
  fileInput: FileInput;
};
export type DeleteFileApiResponse = unknown;
export type DeleteFileApiArg = {
  id: string;
};
export type DownloadFileApiResponse =
  /** status 200 The bytes, as an attachment with the stored media type. */ Blob;
export type DownloadFileApiArg = {
  id: string;
};
export type GetHealthApiResponse = /** status 200 The server is ready. */ {
  status: "ok";
};
export type GetHealthApiArg = void;
export type GetHomeApiResponse = /** status 200 The caller's Home. */ Home;
export type GetHomeApiArg = void;
export type ListPendingActionsApiResponse =
  /** status 200 One page of pending actions. */ PendingActionPage;
export type ListPendingActionsApiArg = {
  limit?: number;
  cursor?: string;
};
export type GetDoSummaryApiResponse =
  /** status 200 Counts of what the caller may view. */ DoSummary;
export type GetDoSummaryApiArg = void;
export type ListIndicatorsApiResponse = /** status 200 One page of indicators. */ IndicatorPage;
export type ListIndicatorsApiArg = {
  limit?: number;
  cursor?: string;
  updatedSince?: string;
  query?: string;
  departmentId?: string;
};
export type CreateIndicatorApiResponse =
  | /** status 200 The indicator that already has this id. */ Indicator
  | /** status 201 The new indicator. */ Indicator;
export type CreateIndicatorApiArg = {
  indicatorInput: IndicatorInput;
};
export type GetIndicatorApiResponse = /** status 200 The indicator. */ Indicator;
export type GetIndicatorApiArg = {
  id: string;
};
export type UpdateIndicatorApiResponse = /** status 200 The updated indicator. */ Indicator;
export type UpdateIndicatorApiArg = {
  id: string;
  indicatorPatch: IndicatorPatch;
};
export type DeleteIndicatorApiResponse = unknown;
export type DeleteIndicatorApiArg = {
  id: string;
};
export type ListIndicatorActualsApiResponse =
  /** status 200 One page of actuals. */ IndicatorActualPage;
export type ListIndicatorActualsApiArg = {
  id: string;
  limit?: number;
  cursor?: string;
  updatedSince?: string;
  includeReplaced?: boolean;
};
export type CreateIndicatorActualApiResponse =
  | /** status 200 The actual that already has this clientId. */ IndicatorActual
  | /** status 201 The new actual. */ IndicatorActual;
export type CreateIndicatorActualApiArg = {
  id: string;
  indicatorActualInput: IndicatorActualInput;
};
export type ListInvitationsApiResponse =
  /** status 200 One page of invitations, without codes. */ InvitationPage;
export type ListInvitationsApiArg = {
  limit?: number;
  cursor?: string;
  updatedSince?: string;
  query?: string;
};
export type CreateInvitationApiResponse =
  | /** status 200 The invitation that already has this id, with a new code. */ IssuedInvitation
  | /** status 201 The new invitation with its code. */ IssuedInvitation;
export type CreateInvitationApiArg = {
  invitationInput: InvitationInput;
};
export type RevokeInvitationApiResponse = unknown;
export type RevokeInvitationApiArg = {
  id: string;
};
export type ReissueInvitationApiResponse =
  /** status 200 The invitation with its new code. */ IssuedInvitation;
export type ReissueInvitationApiArg = {
  id: string;
};
export type ListMaterialsApiResponse = /** status 200 One page of materials. */ MaterialPage;
export type ListMaterialsApiArg = {
  limit?: number;
  cursor?: string;
  updatedSince?: string;
  query?: string;
  /** True lists the archived materials instead of the active ones. */
  archived?: boolean;
};
export type CreateMaterialApiResponse =
  | /** status 200 The material that already has this id. */ Material
  | /** status 201 The new material. */ Material;
export type CreateMaterialApiArg = {
  materialInput: MaterialInput;
};
export type GetMaterialApiResponse = /** status 200 The material. */ Material;
export type GetMaterialApiArg = {
  id: string;
};
export type UpdateMaterialApiResponse = /** status 200 The updated material. */ Material;
export type UpdateMaterialApiArg = {
  id: string;
  materialPatch: MaterialPatch;
};
export type ListMaterialChangesApiResponse =
  /** status 200 The materials whose data or stock changed after the cursor. */ MaterialChangePage;
export type ListMaterialChangesApiArg = {
  /** The nextCursor of the previous response. */
  cursor?: string;
  limit?: number;
};
export type ListMessagesApiResponse = /** status 200 One page of messages. */ MessagePage;
export type ListMessagesApiArg = {
  limit?: number;
  cursor?: string;
  updatedSince?: string;
  module?: MessageModule;
  kind?: MessageKind;
  unread?: boolean;
};
export type GetUnreadMessageCountApiResponse =
  /** status 200 The total and one entry for each module. */ MessageUnreadCount;
export type GetUnreadMessageCountApiArg = void;
export type MarkMessagesReadApiResponse = unknown;
export type MarkMessagesReadApiArg = {
  messageSelection: MessageSelection;
};
export type RunDailyJobApiResponse =
  /** status 200 What this run sent. An item that was reminded of earlier today is not counted. */ DailyJobResult;
export type RunDailyJobApiArg = void;
export type ListMilestonesApiResponse = /** status 200 One page of milestones. */ MilestonePage;
export type ListMilestonesApiArg = {
  id: string;
  limit?: number;
  cursor?: string;
  updatedSince?: string;
};
export type CreateMilestoneApiResponse =
  | /** status 200 The milestone that already has this id. */ Milestone
  | /** status 201 The new milestone. */ Milestone;
export type CreateMilestoneApiArg = {
  id: string;
  milestoneInput: MilestoneInput;
};
export type GetMilestoneApiResponse = /** status 200 The milestone. */ Milestone;
export type GetMilestoneApiArg = {
  id: string;
};
export type UpdateMilestoneApiResponse = /** status 200 The updated milestone. */ Milestone;
export type UpdateMilestoneApiArg = {
  id: string;
  milestonePatch: MilestonePatch;
};
export type DeleteMilestoneApiResponse = unknown;
export type DeleteMilestoneApiArg = {
  id: string;
};
export type ListMemberWorkloadsApiResponse =
  /** status 200 One page of members, by name. */ MemberWorkloadPage;
export type ListMemberWorkloadsApiArg = {
  /** Defaults to the caller's department. */
  departmentId?: string;
  limit?: number;
  cursor?: string;
};
export type ListDepartmentPerformanceApiResponse =
  /** status 200 One page of departments, by name. */ DepartmentPerformancePage;
export type ListDepartmentPerformanceApiArg = {
  limit?: number;
  cursor?: string;
};
export type GetQualityOverviewApiResponse = /** status 200 The overview. */ QualityOverview;
export type GetQualityOverviewApiArg = {
  /** The templates' review department. Defaults to every department. */
  departmentId?: string;
  /** The length of the period, which ends today. Defaults to 30. */
  dayCount?: number;
  /** The greatest length of `violatingFields`. Defaults to 10. */
  violatingFieldLimit?: number;
};
export type ListMrpRunsApiResponse = /** status 200 Every retained run, newest first. */ MrpRunPage;
export type ListMrpRunsApiArg = void;
export type CreateMrpRunApiResponse = /** status 201 The finished run. */ MrpRun;
export type CreateMrpRunApiArg = void;
export type GetMrpRunApiResponse = /** status 200 The run. */ MrpRun;
export type GetMrpRunApiArg = {
  id: string;
};
export type ListMrpItemsApiResponse = /** status 200 One page of items. */ MrpItemPage;
export type ListMrpItemsApiArg = {
  id: string;
  limit?: number;
  cursor?: string;
  query?: string;
  isShort?: boolean;
  isLate?: boolean;
};
export type GetMrpItemApiResponse = /** status 200 The item's plan. */ MrpItemDetail;
export type GetMrpItemApiArg = {
  id: string;
  materialId: string;
};
export type ListMrpDemandsApiResponse = /** status 200 One page of demands. */ MrpDemandPage;
export type ListMrpDemandsApiArg = {
  id: string;
  materialId: string;
  limit?: number;
  cursor?: string;
};
export type ListNodesApiResponse = /** status 200 One page of nodes. */ NodePage;
export type ListNodesApiArg = {
  limit?: number;
  cursor?: string;
  updatedSince?: string;
  query?: string;
  ownerId?: string;
  /** The department of the node's owner. */
  departmentId?: string;
  projectId?: string;
  milestoneId?: string;
  state?: NodeState;
  /** Whether the state is not done. */
  open?: boolean;
  overdue?: boolean;
  unassigned?: boolean;
  /** Whether the node counts in a department's `dueCount`. */
  due?: boolean;
  /** Whether the node counts in a department's `onTimeCount`. */
  onTime?: boolean;
};
export type ListProjectNodesApiResponse = /** status 200 One page of nodes. */ NodePage;
export type ListProjectNodesApiArg = {
  id: string;
  limit?: number;
  cursor?: string;
  updatedSince?: string;
};
export type CreateNodeApiResponse =
  /** status 200 The node that already has this id. */ Node | /** status 201 The new node. */ Node;
export type CreateNodeApiArg = {
  id: string;
  nodeInput: NodeInput;
};
export type GetNodeApiResponse = /** status 200 The node. */ Node;
export type GetNodeApiArg = {
  id: string;
};
export type UpdateNodeApiResponse = /** status 200 The updated node. */ Node;
export type UpdateNodeApiArg = {
  id: string;
  nodePatch: NodePatch;
};
export type DeleteNodeApiResponse = unknown;
export type DeleteNodeApiArg = {
  id: string;
};
export type TransitionNodeApiResponse = /** status 200 The updated node. */ Node;
export type TransitionNodeApiArg = {
  id: string;
  nodeTransitionInput: NodeTransitionInput;
};
export type GetTeamBoardApiResponse = /** status 200 One page of members. */ TeamBoardMemberPage;
export type GetTeamBoardApiArg = {
  limit?: number;
  cursor?: string;
  /** Defaults to the caller's, unless projectId is given. */
  departmentId?: string;
  projectId?: string;
};
export type CreateOrganisationApiResponse =
  | /** status 200 The caller's organisation, which already has this id. */ Organisation
  | /** status 201 The new organisation. */ Organisation;
export type CreateOrganisationApiArg = {
  organisationInput: OrganisationInput;
};
export type GetOrganisationApiResponse = /** status 200 The organisation. */ Organisation;
export type GetOrganisationApiArg = void;
export type UpdateOrganisationApiResponse =
  /** status 200 The updated organisation. */ Organisation;
export type UpdateOrganisationApiArg = {
  organisationPatch: OrganisationPatch;
};
export type ListOutputsApiResponse = /** status 200 One page of outputs. */ OutputPage;
export type ListOutputsApiArg = {
  limit?: number;
  cursor?: string;
  updatedSince?: string;
  query?: string;
  kind?: OutputKind;
  /** Keeps the outputs that have fields. */
  templatesOnly?: boolean;
  /** Lists the archived outputs instead of the others. */
  archived?: boolean;
};
export type ListProjectOutputsApiResponse = /** status 200 One page of outputs. */ OutputPage;
export type ListProjectOutputsApiArg = {
  id: string;
  limit?: number;
  cursor?: string;
  updatedSince?: string;
  query?: string;
  kind?: OutputKind;
};
export type CreateOutputApiResponse =
  | /** status 200 The output that already has this id. */ Output
  | /** status 201 The new output. */ Output;
export type CreateOutputApiArg = {
  id: string;
  outputInput: OutputInput;
};
export type GetOutputApiResponse = /** status 200 The output. */ Output;
export type GetOutputApiArg = {
  id: string;
};
export type UpdateOutputApiResponse = /** status 200 The updated output. */ Output;
export type UpdateOutputApiArg = {
  id: string;
  outputPatch: OutputPatch;
};
export type GetTemplateVersionApiResponse = /** status 200 The version. */ TemplateVersion;
export type GetTemplateVersionApiArg = {
  id: string;
  number: Version;
};
export type ListPlanLinesApiResponse = /** status 200 One page of plan lines. */ PlanLinePage;
export type ListPlanLinesApiArg = {
  limit?: number;
  cursor?: string;
  updatedSince?: string;
  query?: string;
  type?: PlanLineType;
  materialId?: string;
  fromPeriodKey?: string;
  toPeriodKey?: string;
  /** Whether the line has a remaining quantity. */
  isOpen?: boolean;
};
export type CreatePlanLineApiResponse =
  | /** status 200 The plan line that already has this id. */ PlanLine
  | /** status 201 The new plan line. */ PlanLine;
export type CreatePlanLineApiArg = {
  planLineInput: PlanLineInput;
};
export type GetPlanLineApiResponse = /** status 200 The plan line. */ PlanLine;
export type GetPlanLineApiArg = {
  id: string;
};
export type UpdatePlanLineApiResponse = /** status 200 The updated plan line. */ PlanLine;
export type UpdatePlanLineApiArg = {
  id: string;
  planLinePatch: PlanLinePatch;
};
export type DeletePlanLineApiResponse = unknown;
export type DeletePlanLineApiArg = {
  id: string;
};
export type ListProjectsApiResponse = /** status 200 One page of projects. */ ProjectPage;
export type ListProjectsApiArg = {
  limit?: number;
  cursor?: string;
  updatedSince?: string;
  query?: string;
  scope?: ProjectScope;
  departmentId?: string;
  ownerId?: string;
  unassigned?: boolean;
};
export type CreateProjectApiResponse =
  | /** status 200 The project that already has this id. */ Project
  | /** status 201 The new project. */ Project;
export type CreateProjectApiArg = {
  projectInput: ProjectInput;
};
export type GetProjectApiResponse = /** status 200 The project. */ Project;
export type GetProjectApiArg = {
  id: string;
};
export type UpdateProjectApiResponse = /** status 200 The updated project. */ Project;
export type UpdateProjectApiArg = {
  id: string;
  projectPatch: ProjectPatch;
};
export type DeleteProjectApiResponse = unknown;
export type DeleteProjectApiArg = {
  id: string;
};
export type PreviewProjectDeletionApiResponse =
  /** status 200 The counts for the confirmation. */ ProjectDeletionPreview;
export type PreviewProjectDeletionApiArg = {
  id: string;
};
export type ListQualityRecordsApiResponse =
  /** status 200 One page of records. */ QualityRecordPage;
export type ListQualityRecordsApiArg = {
  limit?: number;
  cursor?: string;
  updatedSince?: string;
  query?: string;
  outputId?: string;
  materialId?: string;
  departmentId?: string;
  lot?: string;
  from?: string;
  to?: string;
  verdict?: QualityRecordVerdict;
  awaitingReview?: boolean;
  mine?: boolean;
};
export type CreateQualityRecordApiResponse =
  | /** status 200 The record that already has this clientId. */ QualityRecord
  | /** status 201 The new record. */ QualityRecord;
export type CreateQualityRecordApiArg = {
  qualityRecordInput: QualityRecordInput;
};
export type GetQualityRecordApiResponse = /** status 200 The record. */ QualityRecord;
export type GetQualityRecordApiArg = {
  id: string;
};
export type ReviewQualityRecordApiResponse = /** status 200 The reviewed record. */ QualityRecord;
export type ReviewQualityRecordApiArg = {
  id: string;
  qualityRecordReviewInput: QualityRecordReviewInput;
};
export type VoidQualityRecordApiResponse = /** status 200 The voided record. */ QualityRecord;
export type VoidQualityRecordApiArg = {
  id: string;
  qualityRecordVoidInput: QualityRecordVoidInput;
};
export type ListSalesOrdersApiResponse = /** status 200 One page of orders. */ SalesOrderPage;
export type ListSalesOrdersApiArg = {
  limit?: number;
  cursor?: string;
  updatedSince?: string;
  query?: string;
  /** Open orders come earliest first, and every other list latest first. */
  status?: SalesOrderStatus;
  materialId?: string;
};
export type CreateSalesOrderApiResponse =
  | /** status 200 The order that already has this id. */ SalesOrder
  | /** status 201 The new order. */ SalesOrder;
export type CreateSalesOrderApiArg = {
  salesOrderInput: SalesOrderInput;
};
export type GetSalesOrderApiResponse = /** status 200 The order. */ SalesOrder;
export type GetSalesOrderApiArg = {
  id: string;
};
export type UpdateSalesOrderApiResponse = /** status 200 The updated order. */ SalesOrder;
export type UpdateSalesOrderApiArg = {
  id: string;
  salesOrderPatch: SalesOrderPatch;
};
export type TransitionSalesOrderApiResponse = /** status 200 The updated order. */ SalesOrder;
export type TransitionSalesOrderApiArg = {
  id: string;
  salesOrderTransition: SalesOrderTransition;
};
export type LoginApiResponse = /** status 200 The new session. */ Session;
export type LoginApiArg = {
  credentials: Credentials;
};
export type RefreshSessionApiResponse = /** status 200 The session with new tokens. */ Session;
export type RefreshSessionApiArg = {
  refreshTokenInput: RefreshTokenInput;
};
export type LogoutApiResponse = unknown;
export type LogoutApiArg = {
  refreshTokenInput: RefreshTokenInput;
};
export type RegisterApiResponse = /** status 201 The first session of the account. */ Session;
export type RegisterApiArg = {
  registration: Registration;
};
export type AcceptInvitationApiResponse = /** status 200 The session of the new member. */ Session;
export type AcceptInvitationApiArg = {
  invitationAcceptance: InvitationAcceptance;
};
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  passwordResetRequest: PasswordResetRequest;
};
export type ResetPasswordApiResponse = /** status 200 A new session. */ Session;
export type ResetPasswordApiArg = {
  passwordResetInput: PasswordResetInput;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  passwordChange: PasswordChange;
};
export type GetMeApiResponse = /** status 200 The caller. */ Me;
export type GetMeApiArg = void;
export type ImportSpreadsheetApiResponse =
  /** status 200 What the file changes, or has changed. */ ImportResult;
export type ImportSpreadsheetApiArg = {
  importType: ImportType;
  dryRun?: boolean;
  importForm: ImportForm;
};
export type GetImportSampleApiResponse = /** status 200 An xlsx file. */ Blob;
export type GetImportSampleApiArg = {
  importType: ImportType;
};
export type ExportSpreadsheetApiResponse = /** status 200 An xlsx file. */ Blob;
export type ExportSpreadsheetApiArg = {
  resourceType: ExportType;
  /** materials, sales-orders, plan-lines, quality-records, changes, topics. */
  query?: string;
  /** bom-lines (the parent), sales-orders, plan-lines, quality-records, stock-moves, mrp-results. */
  materialId?: string;
  /** quality-records, actuals, changes, topics. */
  departmentId?: string;
  /** quality-records, stock-moves. Inclusive. */
  from?: string;
  /** quality-records, stock-moves. Inclusive. */
  to?: string;
  /** plan-lines. */
  type?: "sop" | "forecast" | "mps" | "mrp";
  /** sales-orders. */
  status?: SalesOrderStatus;
  /** quality-records. Gives each template field its own column. */
  outputId?: string;
  /** quality-records. */
  lot?: string;
  /** quality-records. */
  verdict?: "in_spec" | "out_of_spec" | "voided";
  /** quality-records. */
  awaitingReview?: boolean;
  /** quality-records, changes. */
  mine?: boolean;
  /** changes. */
  changeState?: ChangeState;
  /** changes. */
  changeType?: ChangeType;
  /** changes. */
  productRef?: ShortText;
  /** topics. */
  module?: TopicModule;
  /** topics. */
  kind?: TopicKind;
  /** topics. */
  topicState?: TopicState;
  /** topics. */
  unclosed?: boolean;
  /** topics. */
  role?: TopicRole;
  /** actuals. */
  indicatorId?: string;
  /** mrp-results. Defaults to the latest run. */
  runId?: string;
};
export type ListStockMovesApiResponse = /** status 200 One page of moves. */ StockMovePage;
export type ListStockMovesApiArg = {
  limit?: number;
  cursor?: string;
  updatedSince?: string;
  materialId?: string;
  by?: string;
  /** The whole comment; needs materialId. A sales order's moves have its number as their comment. */
  comment?: Title;
};
export type CreateStockMoveApiResponse =
  | /** status 200 The move that already has this clientId. */ StockMove
  | /** status 201 The new move. */ StockMove;
export type CreateStockMoveApiArg = {
  stockMoveInput: StockMoveInput;
};
export type CreateStockCountApiResponse =
  | /** status 200 The count that already has this id. */ StockCount
  | /** status 201 The new count. */ StockCount;
export type CreateStockCountApiArg = {
  id: string;
  stockCountInput: StockCountInput;
};
export type GetTemplateCatalogueRevisionApiResponse =
  /** status 200 The current revision. */ CatalogueRevision;
export type GetTemplateCatalogueRevisionApiArg = void;
export type GetTopicEffectApiResponse =
  /** status 200 The evidence. `comparison` is absent when the topic has no source with data. */ TopicEffect;
export type GetTopicEffectApiArg = {
  id: string;
};
export type ListTopicsApiResponse = /** status 200 One page of topics. */ TopicPage;
export type ListTopicsApiArg = {
  limit?: number;
  cursor?: string;
  updatedSince?: string;
  query?: string;
  module?: TopicModule;
  kind?: TopicKind;
  state?: TopicState;
  unclosed?: boolean;
  role?: TopicRole;
  departmentId?: string;
  sourceType?: TopicSourceType;
  sourceId?: string;
  sourceKey?: ShortText;
};
export type CreateTopicApiResponse =
  | /** status 200 The topic that already has this id. */ Topic
  | /** status 201 The new topic. */ Topic;
export type CreateTopicApiArg = {
  topicInput: TopicInput;
};
export type GetTopicDefaultsApiResponse = /** status 200 The suggested values. */ TopicDefaults;
export type GetTopicDefaultsApiArg = {
  sourceType?: TopicSourceType;
  sourceId?: string;
  sourceKey?: ShortText;
};
export type GetTopicApiResponse = /** status 200 The topic. */ Topic;
export type GetTopicApiArg = {
  id: string;
};
export type UpdateTopicApiResponse = /** status 200 The updated topic. */ Topic;
export type UpdateTopicApiArg = {
  id: string;
  topicPatch: TopicPatch;
};
export type TransitionTopicApiResponse = /** status 200 The topic in its new state. */ Topic;
export type TransitionTopicApiArg = {
  id: string;
  topicTransition: TopicTransition;
};
export type ListTopicTasksApiResponse = /** status 200 One page of tasks. */ TopicTaskPage;
export type ListTopicTasksApiArg = {
  id: string;
  limit?: number;
  cursor?: string;
  updatedSince?: string;
};
export type CreateTopicTaskApiResponse =
  | /** status 200 The task that already has this id. */ TopicTask
  | /** status 201 The new task. */ TopicTask;
export type CreateTopicTaskApiArg = {
  id: string;
  topicTaskInput: TopicTaskInput;
};
export type UpdateTopicTaskApiResponse = /** status 200 The updated task. */ TopicTask;
export type UpdateTopicTaskApiArg = {
  id: string;
  topicTaskPatch: TopicTaskPatch;
};
export type DeleteTopicTaskApiResponse = unknown;
export type DeleteTopicTaskApiArg = {
  id: string;
};
export type ListUsersApiResponse = /** status 200 One page of users. */ UserPage;
export type ListUsersApiArg = {
  limit?: number;
  cursor?: string;
  updatedSince?: string;
  query?: string;
  departmentId?: string;
  role?: Role;
  /** Omits the users with this role. */
  excludedRole?: Role;
  active?: boolean;
};
export type GetUserApiResponse = /** status 200 The user. */ User;
export type GetUserApiArg = {
  id: string;
};
export type UpdateUserApiResponse = /** status 200 The updated user. */ User;
export type UpdateUserApiArg = {
  id: string;
  userPatch: UserPatch;
};
export type IssuePasswordResetApiResponse =
  /** status 201 The code, which no other response holds. */ IssuedPasswordReset;
export type IssuePasswordResetApiArg = {
  id: string;
};
export type ListOpenWorkApiResponse = /** status 200 One page of items. */ OpenWorkPage;
export type ListOpenWorkApiArg = {
  id: string;
  limit?: number;
  cursor?: string;
};
export type UserSummary = {
  id: string;
  displayName: string;
  active: boolean;
};
export type AuditEntry = {
  id: string;
  action: "created" | "updated" | "deleted" | "added" | "removed";
  actor: UserSummary;
  field?: string;
  /** An ID is replaced with the name that it refers to. */
  before?: string;
  /** An ID is replaced with the name that it refers to. */
  after?: string;
  comment?: string;
  createdAt: string;
};
export type AuditEntryPage = {
  items: AuditEntry[];
  nextCursor?: string;
};
export type Error = {
  code:
    | "validation_failed"
    | "unauthenticated"
    | "invalid_credentials"
    | "forbidden"
    | "account_deactivated"
    | "not_found"
    | "insufficient_stock"
    | "actual_exists"
    | "invalid_transition"
    | "version_conflict"
    | "bom_cycle"
    | "duplicate_key"
    | "resource_in_use"
    | "payload_too_large"
    | "rate_limited"
    | "internal_error"
    | "unavailable";
  /** Shown to the user as it is. */
  message: string;
  /** A message for each invalid field, keyed by its dotted path. */
  fields?: {
    [key: string]: string;
  };
};
export type RefType =
  | "organisation"
  | "department"
  | "user"
  | "project"
  | "node"
  | "output"
  | "record"
  | "board"
  | "indicator"
  | "change"
  | "topic"
  | "material"
  | "sales_order"
  | "plan_line"
  | "bom_line";
export type TargetDirection = "higher" | "lower";
export type BoardStatus = "green" | "amber" | "red";
export type BoardAction = "enterValue" | "edit" | "delete" | "startTopic";
export type Board = {
  id: string;
  departmentId: string;
  departmentName: string;
  name: string;
  unit: string;
  direction: TargetDirection;
  amberThreshold?: number;
  redThreshold?: number;
  status?: BoardStatus;
  lastValue?: number;
  lastEnteredAt?: string;
  version: number;
  updatedAt: string;
  allowedActions: BoardAction[];
};
export type BoardPage = {
  items: Board[];
  nextCursor?: string;
};
export type Title = string;
export type ShortText = string;
export type Decimal = number;
export type BoardInput = {
  id?: string;
  departmentId?: string;
  name: Title;
  unit?: ShortText;
  direction?: TargetDirection;
  amberThreshold?: Decimal;
  redThreshold?: Decimal;
};
export type Version = number;
export type BoardPatch = {
  version: Version;
  departmentId?: string;
  name?: Title;
  unit?: ShortText;
  direction?: TargetDirection;
  amberThreshold?: number | null;
  redThreshold?: number | null;
};
export type BoardValue = {
  id: string;
  clientId: string;
  boardId: string;
  value: number;
  status: BoardStatus;
  enteredBy: string;
  author: UserSummary;
  enteredAt: string;
  receivedAt: string;
};
export type BoardValuePage = {
  items: BoardValue[];
  nextCursor?: string;
};
export type BoardValueInput = {
  clientId: string;
  value: Decimal;
  status?: BoardStatus;
  enteredAt?: string;
};
export type BomProduct = {
  materialId: string;
  itemCode: string;
  itemName: string;
  unit: string;
  componentCount: number;
  hasParents: boolean;
};
export type BomProductPage = {
  items: BomProduct[];
  nextCursor?: string;
};
export type BomLineAction = "edit" | "delete";
export type BomLine = {
  id: string;
  parentMaterialId: string;
  parentItemCode: string;
  parentItemName: string;
  childMaterialId: string;
  childItemCode: string;
  childItemName: string;
  childUnit: string;
  qtyPer: number;
  /** The child has components of its own. */
  hasChildren: boolean;
  /** The parent is a component of another item. */
  hasParents: boolean;
  allowedActions: BomLineAction[];
  version: number;
  updatedAt: string;
};
export type BomLinePage = {
  items: BomLine[];
  nextCursor?: string;
};
export type BomLineQuantity = number;
export type BomLineInput = {
  id?: string;
  parentItemCode: Title;
  childItemCode: Title;
  qtyPer: BomLineQuantity;
};
export type BomLinePatch = {
  version: Version;
  qtyPer?: BomLineQuantity;
};
export type ChangeType = "product" | "process" | "material" | "document";
export type ChangeState =
  "draft" | "under_review" | "approved" | "implemented" | "closed" | "rejected";
export type ChangeAction =
  | "edit"
  | "record_change_point"
  | "tick_checklist"
  | "submit"
  | "approve"
  | "reject"
  | "implement"
  | "close"
  | "revise";
export type ChangeSummary = {
  id: string;
  /** Shown as CH-14. */
  number: number;
  title: string;
  type: ChangeType;
  productRef: string;
  element: string;
  state: ChangeState;
  departmentId: string;
  departmentName: string;
  effectiveDate?: string;
  createdBy: string;
  author: UserSummary;
  isYourTurn: boolean;
  allowedActions: ChangeAction[];
  version: number;
  createdAt: string;
  updatedAt: string;
};
export type ChangePage = {
  items: ChangeSummary[];
  nextCursor?: string;
  /** In the organisation, whatever the filters. */
  underReviewCount: number;
};
export type ChangeChecklistItem = {
  id: string;
  title: string;
  done: boolean;
  completedBy?: UserSummary;
  completedAt?: string;
};
export type ChangeDecision = {
  isApproved: boolean;
  decidedBy: UserSummary;
  decidedAt: string;
  comment?: string;
};
export type ChangeDetail = {
  description: string;
  firstLot: string;
  productStatus: string;
  checklist: ChangeChecklistItem[];
  decision?: ChangeDecision;
  /** Any one of them takes the next step. Empty when closed or nobody is active. */
  waitingFor: UserSummary[];
  /** Why the change cannot be decided or closed yet. */
  blockedReason?: string;
};
export type Change = ChangeSummary & ChangeDetail;
export type LongText = string;
export type ChangeChecklistTitles = Title[];
export type ChangeInput = {
  id?: string;
  title: Title;
  type: ChangeType;
  productRef: Title;
  element: Title;
  departmentId?: string;
  description?: LongText;
  effectiveDate?: string;
  firstLot?: ShortText;
  productStatus?: ShortText;
  checklistTitles?: ChangeChecklistTitles;
};
export type ChangePatch = {
  version: Version;
  title?: Title;
  type?: ChangeType;
  productRef?: Title;
  element?: Title;
  departmentId?: string;
  description?: LongText;
  effectiveDate?: string | null;
  firstLot?: ShortText;
  productStatus?: ShortText;
  checklistTitles?: ChangeChecklistTitles;
};
export type ChangeTransition = {
  state: ChangeState;
  version: Version;
  comment?: LongText;
};
export type ChangeChecklistItemPatch = {
  done: boolean;
};
export type ControlChartField = {
  key: string;
  label: string;
  unit?: string;
};
export type ControlChartType = "individuals" | "xbar_r";
export type ControlChartRangeLimits = {
  centerLine: number;
  lowerControlLimit: number;
  upperControlLimit: number;
};
export type NelsonRule = number;
export type ControlChartPoint = {
  recordId: string;
  enteredAt: string;
  lot?: string;
  templateVersion: number;
  value: number;
  readings: number[];
  range?: number;
  /** By the limits of the record's own template version. */
  outOfSpec: boolean;
  isRangeOutOfControl: boolean;
  violatedRules: NelsonRule[];
};
export type HistogramBin = {
  lower: number;
  upper: number;
  count: number;
};
export type RuleViolation = {
  rule: NelsonRule;
  startIndex: number;
  pointIndex: number;
  recordId: string;
  /** Rising for rule 3; otherwise above the centre line. */
  isUpward: boolean;
};
export type Capability = {
  readingCount: number;
  isPreliminary: boolean;
  mean?: number;
  sigmaWithin?: number;
  sigmaOverall?: number;
  cp?: number;
  cpk?: number;
  pp?: number;
  ppk?: number;
};
export type ControlChartBaseline = {
  readingCount: number;
  from: string;
  to: string;
  fixedBy: UserSummary;
  fixedAt: string;
};
export type ControlChartAction = "fix_baseline" | "release_baseline" | "choose_rules";
export type ControlChart = {
  outputId: string;
  outputTitle: string;
  projectTitle?: string;
  reviewDepartmentId: string;
  templateVersion: number;
  field: ControlChartField;
  /** Every field of the template that has a chart. */
  numberFields: ControlChartField[];
  chartType: ControlChartType;
  subgroupSize: number;
  centerLine?: number;
  lowerControlLimit?: number;
  upperControlLimit?: number;
  lowerSpecificationLimit?: number;
  upperSpecificationLimit?: number;
  rangeChart?: ControlChartRangeLimits;
  /** Oldest first. */
  points: ControlChartPoint[];
  histogram: HistogramBin[];
  rules: NelsonRule[];
  /** Ordered by pointIndex, then by rule. */
  ruleViolations: RuleViolation[];
  capability: Capability;
  baseline?: ControlChartBaseline;
  allowedActions: ControlChartAction[];
};
export type ControlChartBaselineInput = {
  fieldKey: ShortText;
  from?: string;
  to?: string;
  excludedRecordIds?: string[];
};
export type ControlChartRulesInput = {
  fieldKey: ShortText;
  rules: NelsonRule[];
};
export type Department = {
  id: string;
  orgId: string;
  name: string;
  headUserId?: string;
  head?: UserSummary;
  memberCount: number;
  version: number;
  updatedAt: string;
};
export type DepartmentPage = {
  items: Department[];
  nextCursor?: string;
};
export type DepartmentInput = {
  id?: string;
  name: Title;
};
export type DepartmentPatch = {
  version: Version;
  name?: Title;
  headUserId?: string | null;
};
export type FileParentType = "node" | "output" | "record" | "topic" | "change";
export type FileAction = "delete";
export type FileRecord = {
  id: string;
  parentType: FileParentType;
  parentId: string;
  /** Display text, which may contain path separators. */
  name: string;
  mime: string;
  sizeBytes: number;
  /** Relative to the server's address. Needs the bearer token. */
  url: string;
  uploadedBy: string;
  uploader: UserSummary;
  uploadedAt: string;
  allowedActions: FileAction[];
};
export type FileListAction = "upload";
export type FileRecordPage = {
  items: FileRecord[];
  nextCursor?: string;
  allowedActions: FileListAction[];
};
export type FileInput = {
  id?: string;
  parentType: FileParentType;
  parentId: string;
  /** Replaces the part's file name, which some clients percent-encode. */
  name?: string;
  file: Blob;
};
export type PendingActionRefType = "record" | "node" | "change" | "topic";
export type PendingActionField = {
  key: string;
  label: string;
  unit?: string;
  readings: number[];
};
export type PendingAction = {
  refType: PendingActionRefType;
  refId: string;
  /** For a record, the title of its template. */
  title: string;
  waitingSince: string;
  requester: UserSummary;
  /** Of the change, the topic or the node's project. */
  number?: number;
  projectTitle?: string;
  changeType?: string;
  topicKind?: string;
  lot?: string;
  /** Present for an unassigned node or topic. `requester` is its deactivated owner. */
  needsNewOwner?: boolean;
  failedField?: PendingActionField;
};
export type SetupStepKey =
  | "create_department"
  | "invite_people"
  | "set_support_contact"
  | "create_project"
  | "create_template";
export type SetupStep = {
  key: SetupStepKey;
  isDone: boolean;
};
export type Home = {
  today: string;
  openNodeCount: number;
  todayEntryCount: number;
  openTopicCount: number;
  unreadMessageCount: number;
  /** The newest five. */
  pendingActions: PendingAction[];
  pendingActionCount: number;
  /** Present for an administrator until every step is done. */
  setupChecklist?: SetupStep[];
};
export type PendingActionPage = {
  items: PendingAction[];
  totalCount: number;
  nextCursor?: string;
};
export type DoSummary = {
  todayRecordCount: number;
  awaitingReviewCount: number;
  boardCount: number;
  /** The previous month. A quarterly indicator is judged by the previous quarter. */
  periodKey: string;
  indicatorCount: number;
  /** Indicators with an actual for that period. */
  reportedIndicatorCount: number;
  metIndicatorCount: number;
  changeUnderReviewCount: number;
  openOrderCount: number;
};
export type IndicatorPeriod = "month" | "quarter";
export type IndicatorPoint = {
  periodKey: string;
  target: number;
  value?: number;
  isTargetMet?: boolean;
};
export type IndicatorAction = "enterActual" | "edit" | "delete" | "startTopic";
export type Indicator = {
  id: string;
  departmentId: string;
  departmentName: string;
  name: string;
  unit: string;
  target: number;
  direction: TargetDirection;
  period: IndicatorPeriod;
  /** The latest period that accepts an actual. */
  currentPeriodKey: string;
  latest?: IndicatorPoint;
  /** Six or more consecutive periods, oldest first. */
  series: IndicatorPoint[];
  version: number;
  updatedAt: string;
  allowedActions: IndicatorAction[];
};
export type IndicatorPage = {
  items: Indicator[];
  nextCursor?: string;
};
export type IndicatorInput = {
  id?: string;
  departmentId?: string;
  name: Title;
  unit?: ShortText;
  target: Decimal;
  direction: TargetDirection;
  period?: IndicatorPeriod;
};
export type IndicatorPatch = {
  version: Version;
  departmentId?: string;
  name?: Title;
  unit?: ShortText;
  target?: Decimal;
  direction?: TargetDirection;
  period?: IndicatorPeriod;
};
export type IndicatorActual = {
  id: string;
  clientId: string;
  indicatorId: string;
  periodKey: string;
  value: number;
  target: number;
  isTargetMet: boolean;
  enteredBy: string;
  author: UserSummary;
  enteredAt: string;
  receivedAt: string;
  replacedAt?: string;
};
export type IndicatorActualPage = {
  items: IndicatorActual[];
  nextCursor?: string;
};
export type IndicatorActualInput = {
  clientId: string;
  periodKey: ShortText;
  value: Decimal;
  replaceExisting?: boolean;
  enteredAt?: string;
};
export type Role = "member" | "lead" | "head" | "manager" | "admin";
export type Invitation = {
  id: string;
  email: string;
  role: Role;
  departmentId?: string;
  departmentName?: string;
  isExpired: boolean;
  expiresAt: string;
  createdAt: string;
};
export type InvitationPage = {
  items: Invitation[];
  nextCursor?: string;
};
export type IssuedInvitation = {
  id: string;
  email: string;
  role: Role;
  departmentId?: string;
  code: string;
  isEmailSent: boolean;
  expiresAt: string;
};
export type EmailAddress = string;
export type InvitationInput = {
  id?: string;
  email: EmailAddress;
  role: Role;
  /** Defaults to the caller's. */
  departmentId?: string;
};
export type MaterialAction = "book" | "count" | "edit" | "archive" | "restore";
export type Material = {
  id: string;
  code: string;
  name: string;
  unit: string;
  location?: string;
  barcodes: string[];
  onHand: number;
  leadTimeWeeks: number;
  safetyStock: number;
  lotMultiple: number;
  archived: boolean;
  version: number;
  updatedAt: string;
  allowedActions: MaterialAction[];
};
export type MaterialPage = {
  items: Material[];
  nextCursor?: string;
};
export type MaterialInput = {
  id?: string;
  code: Title;
  name: Title;
  unit?: ShortText;
  location?: ShortText;
  barcodes?: Title[];
  leadTimeWeeks?: number;
  safetyStock?: number;
  lotMultiple?: number;
  openingStock?: number;
};
export type MaterialPatch = {
  version: Version;
  code?: Title;
  name?: Title;
  unit?: ShortText;
  location?: ShortText;
  barcodes?: Title[];
  leadTimeWeeks?: number;
  safetyStock?: number;
  lotMultiple?: number;
  archived?: boolean;
};
export type MaterialChange = {
  id: string;
  code: string;
  name: string;
  unit: string;
  location?: string;
  barcodes: string[];
  archived: boolean;
  onHand: number;
};
export type MaterialChangePage = {
  items: MaterialChange[];
  /** Store it with the items and send it next time. */
  nextCursor: string;
  /** True when the next page is to be requested at once. */
  hasMore: boolean;
  /** True on the first page of a full download. Discard the stored catalogue. */
  isReset: boolean;
};
export type MessageKind =
  | "review_request"
  | "pending_approval"
  | "task_digest"
  | "reminder"
  | "assignment"
  | "status_change"
  | "rule_violation";
export type MessageModule =
  "project" | "quality_improvement" | "rd_improvement" | "change" | "other";
export type Message = {
  id: string;
  userId: string;
  kind: MessageKind;
  module: MessageModule;
  refType: RefType;
  refId: string;
  /** The template field of a rule violation. */
  fieldKey?: string;
  text: string;
  read: boolean;
  isItemDeleted: boolean;
  createdAt: string;
  updatedAt: string;
};
export type MessagePage = {
  items: Message[];
  nextCursor?: string;
};
export type MessageModuleCount = {
  module: MessageModule;
  unreadCount: number;
  unreadReminderCount: number;
};
export type MessageUnreadCount = {
  total: number;
  modules: MessageModuleCount[];
};
export type MessageSelection = {
  ids?: string[];
  module?: MessageModule;
  kind?: MessageKind;
};
export type DailyJobResult = {
  reminderCount: number;
  digestCount: number;
};
export type MilestoneAction = "edit" | "delete";
export type Milestone = {
  id: string;
  projectId: string;
  title: string;
  dueDate: string;
  done: boolean;
  overdue: boolean;
  nodeCount: number;
  doneNodeCount: number;
  allowedActions: MilestoneAction[];
  version: number;
  updatedAt: string;
};
export type MilestonePage = {
  items: Milestone[];
  nextCursor?: string;
};
export type MilestoneInput = {
  id?: string;
  title: Title;
  dueDate: string;
};
export type MilestonePatch = {
  version: Version;
  title?: Title;
  dueDate?: string;
};
export type MemberWorkload = {
  user: UserSummary;
  role: Role;
  assignedCount: number;
  completedCount: number;
  overdueCount: number;
};
export type MemberWorkloadPage = {
  items: MemberWorkload[];
  nextCursor?: string;
};
export type DepartmentPerformance = {
  departmentId: string;
  departmentName: string;
  memberCount: number;
  participantCount: number;
  participationPercent?: number;
  assignedCount: number;
  completedCount: number;
  overdueCount: number;
  dueCount: number;
  onTimeCount: number;
  performancePercent?: number;
};
export type DepartmentPerformancePage = {
  items: DepartmentPerformance[];
  nextCursor?: string;
};
export type DailyYield = {
  date: string;
  recordCount: number;
  outOfSpecCount: number;
  firstPassYieldPercent?: number;
};
export type ParetoItem = {
  outputId: string;
  outputTitle: string;
  fieldKey: string;
  fieldLabel: string;
  hasControlChart: boolean;
  outOfSpecCount: number;
  cumulativePercent: number;
};
export type ViolatingField = {
  outputId: string;
  outputTitle: string;
  field: ControlChartField;
  hasBaseline: boolean;
  pointCount: number;
  rule: NelsonRule;
  isUpward: boolean;
  value: number;
  enteredAt: string;
};
export type QualityOverview = {
  recordCount: number;
  outOfSpecCount: number;
  firstPassYieldPercent?: number;
  /** One item per day, oldest first. */
  days: DailyYield[];
  /** The ten fields that were out of spec most often. */
  pareto: ParetoItem[];
  awaitingReviewCount: number;
  /** The newest five, whatever the period. */
  awaitingReview: PendingAction[];
  violatingFieldCount: number;
  /** Latest violation first, up to `violatingFieldLimit`. */
  violatingFields: ViolatingField[];
};
export type MrpStaleReason = "superseded" | "plan" | "bom" | "material" | "stock" | "week";
export type MrpRun = {
  id: string;
  number: number;
  startPeriodKey: string;
  periodCount: number;
  itemCount: number;
  shortageCount: number;
  lateCount: number;
  isStale: boolean;
  staleReason?: MrpStaleReason;
  createdBy: UserSummary;
  createdAt: string;
};
export type MrpRunPage = {
  items: MrpRun[];
};
export type MrpItem = {
  materialId: string;
  itemCode: string;
  itemName: string;
  unit: string;
  onHand: number;
  leadTimeWeeks: number;
  safetyStock: number;
  lotMultiple: number;
  lowLevelCode: number;
  totalNetRequirement: number;
  /** The week of the first planned release. */
  firstReleasePeriodKey?: string;
  /** Parent demand or safety stock needs a planned order. */
  isShort: boolean;
  /** The first week holds an order that was due earlier. */
  isLate: boolean;
};
export type MrpItemPage = {
  items: MrpItem[];
  nextCursor?: string;
};
export type MrpPeriod = {
  periodKey: string;
  /** The part of grossRequirement that is the item's own MPS. */
  masterSchedule: number;
  grossRequirement: number;
  firmReceipt: number;
  projectedOnHand: number;
  netRequirement: number;
  plannedReceipt: number;
  plannedRelease: number;
  isLate: boolean;
};
export type MrpDemandPeriod = {
  periodKey: string;
  /** The parent's planned and firm releases. */
  parentQuantity: number;
  /** parentQuantity times qtyPer. */
  quantity: number;
};
export type MrpDemand = {
  parent: MrpItem;
  qtyPer: number;
  totalQuantity: number;
  periods: MrpDemandPeriod[];
};
export type MrpDemandPage = {
  items: MrpDemand[];
  nextCursor?: string;
};
export type MrpComponent = {
  item: MrpItem;
  qtyPer: number;
};
export type MrpItemDetail = {
  run: MrpRun;
  item: MrpItem;
  periods: MrpPeriod[];
  demands: MrpDemandPage;
  components: MrpComponent[];
};
export type NodeState = "todo" | "in_progress" | "submitted" | "done" | "rejected";
export type NodeData = {
  [key: string]: LongText;
};
export type NodeAction =
  "edit" | "editData" | "delete" | "reassign" | "start" | "submit" | "resume" | "accept" | "reject";
export type Node = {
  id: string;
  projectId: string;
  projectNumber: number;
  projectTitle: string;
  milestoneId?: string;
  milestoneTitle?: string;
  title: string;
  ownerId: string;
  owner: UserSummary;
  /** The node is open and its owner is deactivated. */
  unassigned: boolean;
  dueDate: string;
  /** From the organisation's today. Negative after the due date. */
  daysUntilDue: number;
  overdue: boolean;
  state: NodeState;
  data: NodeData;
  /** The keys of data in the order of entry. */
  dataKeys: string[];
  /** Present from a rejection until the next submission. */
  rejectionComment?: string;
  completedAt?: string;
  waitingFor?: UserSummary;
  /** Present while the node waits for a lead and its project has none. */
  needsProjectOwner?: boolean;
  isYourTurn: boolean;
  allowedActions: NodeAction[];
  version: number;
  updatedAt: string;
};
export type NodePage = {
  items: Node[];
  nextCursor?: string;
};
export type NodeInput = {
  id?: string;
  title: Title;
  milestoneId?: string;
  ownerId?: string;
  /** Defaults to the milestone's, or else the project's. */
  dueDate?: string;
  data?: NodeData;
};
export type NodePatch = {
  version: Version;
  title?: Title;
  milestoneId?: string | null;
  ownerId?: string;
  dueDate?: string;
  data?: NodeData;
  /** The order of the keys of data. It is ignored without data. */
  dataKeys?: Title[];
};
export type NodeTransitionInput = {
  state: NodeState;
  version: Version;
  comment?: LongText;
};
export type TeamBoardNode = {
  id: string;
  projectId: string;
  projectTitle: string;
  title: string;
  dueDate: string;
  daysUntilDue: number;
  overdue: boolean;
  completedAt?: string;
};
export type TeamBoardGroup = {
  state: NodeState;
  nodeCount: number;
  nodes: TeamBoardNode[];
};
export type TeamBoardMember = {
  user: UserSummary;
  nodeCount: number;
  doneNodeCount: number;
  overdueNodeCount: number;
  groups: TeamBoardGroup[];
};
export type TeamBoardMemberPage = {
  items: TeamBoardMember[];
  nextCursor?: string;
};
export type Organisation = {
  id: string;
  name: string;
  supportContact: string;
  timeZone: string;
  version: number;
  createdAt: string;
};
export type TimeZone = string;
export type OrganisationInput = {
  id?: string;
  name: Title;
  timeZone: TimeZone;
  supportContact?: LongText;
};
export type OrganisationPatch = {
  version: Version;
  name?: Title;
  timeZone?: TimeZone;
  supportContact?: LongText;
};
export type OutputKind = "standard" | "document" | "dataflow";
export type TemplateFieldType = "number" | "text" | "bool";
export type TemplateField = {
  key: string;
  label: string;
  type: TemplateFieldType;
  required: boolean;
  unit?: string;
  /** Inclusive. */
  min?: number;
  /** Inclusive. */
  max?: number;
  /** The other answer is out of spec. */
  expectedAnswer?: boolean;
  /** The value is an array of this many readings. */
  subgroupSize?: number;
};
export type OutputAction = "edit" | "archive" | "restore" | "attachFile" | "enterRecord";
export type Output = {
  id: string;
  projectId: string;
  projectTitle: string;
  kind: OutputKind;
  title: string;
  templateVersion: number;
  /** Empty unless the output is a record template. */
  templateFields: TemplateField[];
  reviewDepartmentId: string;
  reviewDepartmentName: string;
  /** Who is asked to review an out-of-spec record. */
  reviewers: UserSummary[];
  /** The newest file. */
  fileId?: string;
  fileName?: string;
  fileCount: number;
  archived: boolean;
  allowedActions: OutputAction[];
  version: number;
  updatedAt: string;
};
export type OutputPage = {
  items: Output[];
  nextCursor?: string;
};
export type TemplateFieldInput = {
  /** Omit it for a new field; the server then derives an unused key from the label. */
  key?: string;
  label: Title;
  type: TemplateFieldType;
  required?: boolean;
  unit?: string;
  min?: Decimal;
  max?: Decimal;
  expectedAnswer?: boolean;
  subgroupSize?: number;
};
export type OutputInput = {
  id?: string;
  kind: OutputKind;
  title: Title;
  /** Defaults to the project's department. */
  reviewDepartmentId?: string;
  templateFields?: TemplateFieldInput[];
};
export type OutputPatch = {
  version: Version;
  kind?: OutputKind;
  title?: Title;
  reviewDepartmentId?: string;
  archived?: boolean;
  /** Replaces every field. A difference creates the next template version. */
  templateFields?: TemplateFieldInput[];
};
export type TemplateVersion = {
  outputId: string;
  number: number;
  templateFields: TemplateField[];
  createdAt: string;
};
export type PlanLineType = "sop" | "forecast" | "mps" | "mrp";
export type PlanLineAction = "edit" | "delete";
export type PlanLine = {
  id: string;
  type: PlanLineType;
  materialId: string;
  itemCode: string;
  itemName: string;
  unit: string;
  periodKey: string;
  quantity: number;
  completedQuantity: number;
  remainingQuantity: number;
  /** An mps or mrp line of a past week has a remainder. */
  isOverdue: boolean;
  /** On mps lines; the month of the week's Thursday. */
  forecastPeriodKey?: string;
  /** On mps lines whose month has a forecast. */
  forecastQuantity?: number;
  /** On mps lines; open sales orders due in the week. */
  openOrderQuantity?: number;
  allowedActions: PlanLineAction[];
  version: number;
  updatedAt: string;
};
export type PlanLinePage = {
  items: PlanLine[];
  nextCursor?: string;
};
export type PlanLinePeriodKey = string;
export type PlanLineQuantity = number;
export type PlanLineInput = {
  id?: string;
  type: PlanLineType;
  itemCode: Title;
  periodKey: PlanLinePeriodKey;
  quantity: PlanLineQuantity;
  completedQuantity?: PlanLineQuantity;
};
export type PlanLinePatch = {
  version: Version;
  periodKey?: PlanLinePeriodKey;
  quantity?: PlanLineQuantity;
  completedQuantity?: PlanLineQuantity;
};
export type MilestoneSummary = {
  id: string;
  title: string;
  dueDate: string;
  overdue: boolean;
};
export type ProjectAction =
  "edit" | "delete" | "reassign" | "createMilestone" | "createNode" | "createOutput";
export type Project = {
  id: string;
  orgId: string;
  /** Shown as PR-8. */
  number: number;
  title: string;
  departmentId: string;
  departmentName: string;
  ownerId: string;
  owner: UserSummary;
  /** The owner is deactivated, or is now a member. */
  unassigned: boolean;
  startDate: string;
  dueDate: string;
  overdue: boolean;
  percentComplete: number;
  nodeCount: number;
  doneNodeCount: number;
  overdueNodeCount: number;
  outputCount: number;
  nextMilestone?: MilestoneSummary;
  allowedActions: ProjectAction[];
  version: number;
  updatedAt: string;
};
export type ProjectPage = {
  items: Project[];
  nextCursor?: string;
};
export type ProjectScope = "mine" | "team";
export type ProjectInput = {
  id?: string;
  title: Title;
  departmentId?: string;
  ownerId?: string;
  /** Defaults to today, or to an earlier dueDate. */
  startDate?: string;
  dueDate: string;
};
export type ProjectPatch = {
  version: Version;
  title?: Title;
  departmentId?: string;
  ownerId?: string;
  startDate?: string;
  dueDate?: string;
};
export type ProjectDeletionPreview = {
  milestoneCount: number;
  nodeCount: number;
  outputCount: number;
  fileCount: number;
};
export type QualityRecordMaterial = {
  id: string;
  code: string;
  name: string;
};
export type QualityRecordVerdict = "in_spec" | "out_of_spec" | "voided";
export type QualityRecordDisposition = "use_as_is" | "rework" | "scrap" | "measurement_error";
export type QualityRecordSummary = {
  id: string;
  clientId: string;
  outputId: string;
  outputTitle: string;
  templateVersion: number;
  /** The first out-of-spec value, or else the first number, or else the first value, as "Bore diameter 12.08 mm". */
  headline: string;
  lot?: string;
  material?: QualityRecordMaterial;
  outOfSpec: boolean;
  verdict: QualityRecordVerdict;
  awaitingReview: boolean;
  /** The record awaits the caller's review. */
  isYourTurn: boolean;
  disposition?: QualityRecordDisposition;
  enteredBy: string;
  author: UserSummary;
  enteredAt: string;
};
export type QualityRecordPage = {
  items: QualityRecordSummary[];
  nextCursor?: string;
};
export type QualityRecordReadings = Decimal[];
export type QualityRecordValue = Decimal | QualityRecordReadings | LongText | boolean;
export type QualityRecordValues = {
  [key: string]: QualityRecordValue;
};
export type QualityRecordReview = {
  disposition: QualityRecordDisposition;
  comment?: string;
  reviewer: UserSummary;
  reviewedAt: string;
};
export type QualityRecordVoiding = {
  reason: string;
  voider: UserSummary;
  voidedAt: string;
};
export type QualityRecordAction = "review" | "void" | "reenter" | "attachFile" | "openTopic";
export type QualityRecord = {
  id: string;
  clientId: string;
  outputId: string;
  outputTitle: string;
  /** Absent after the project was deleted. */
  projectTitle?: string;
  templateVersion: number;
  currentTemplateVersion: number;
  /** The fields of templateVersion. */
  templateFields: TemplateField[];
  departmentId: string;
  departmentName: string;
  values: QualityRecordValues;
  headline: string;
  lot?: string;
  material?: QualityRecordMaterial;
  outOfSpec: boolean;
  outOfSpecKeys: string[];
  /** For a record entered on a superseded version, the fields current on receipt whose limits it fails. */
  failedCurrentFields: TemplateField[];
  verdict: QualityRecordVerdict;
  awaitingReview: boolean;
  /** The record awaits the caller's review. */
  isYourTurn: boolean;
  /** Who is asked to review. Empty unless awaitingReview. */
  waitingFor: UserSummary[];
  review?: QualityRecordReview;
  voiding?: QualityRecordVoiding;
  enteredBy: string;
  author: UserSummary;
  enteredAt: string;
  receivedAt: string;
  allowedActions: QualityRecordAction[];
  updatedAt: string;
};
export type QualityRecordInput = {
  clientId: string;
  outputId: string;
  templateVersion?: Version;
  values: QualityRecordValues;
  lot?: ShortText;
  materialId?: string;
  enteredAt?: string;
};
export type QualityRecordReviewInput = {
  disposition: QualityRecordDisposition;
  comment?: LongText;
};
export type QualityRecordVoidInput = {
  reason: string;
};
export type SalesOrderStatus = "open" | "shipped" | "closed";
export type SalesOrderAction = "edit" | "ship" | "close";
export type SalesOrder = {
  id: string;
  number: string;
  customer: string;
  materialId: string;
  itemCode: string;
  itemName: string;
  unit: string;
  quantity: number;
  dueDate: string;
  isOverdue: boolean;
  status: SalesOrderStatus;
  version: number;
  updatedAt: string;
  allowedActions: SalesOrderAction[];
};
export type SalesOrderPage = {
  items: SalesOrder[];
  nextCursor?: string;
  /** The number of open orders, whatever the filters. */
  openCount: number;
};
export type SalesOrderQuantity = number;
export type SalesOrderInput = {
  id?: string;
  number: Title;
  customer: Title;
  itemCode: Title;
  quantity: SalesOrderQuantity;
  dueDate: string;
};
export type SalesOrderPatch = {
  version: Version;
  number?: Title;
  customer?: Title;
  itemCode?: Title;
  quantity?: SalesOrderQuantity;
  dueDate?: string;
};
export type SalesOrderTransition = {
  state: SalesOrderStatus;
  version: Version;
  comment?: LongText;
};
export type Me = {
  id: string;
  email: string;
  displayName: string;
  active: boolean;
  orgId?: string;
  role?: Role;
  /** Whether the caller may access every department, not only their own. */
  hasPlantWideAccess?: boolean;
  departmentId?: string;
  departmentName?: string;
  organisation?: Organisation;
  /** The IDs of the operations that the caller's role may call. createOrganisation is listed
    only while no organisation exists.
     */
  allowedActions: string[];
};
export type Session = {
  accessToken: string;
  refreshToken: string;
  user: Me;
};
export type Credentials = {
  email: string;
  password: string;
};
export type RefreshTokenInput = {
  refreshToken: string;
};
export type NewPassword = string;
export type Registration = {
  email: EmailAddress;
  password: NewPassword;
  displayName: Title;
};
export type SingleUseCode = string;
export type InvitationAcceptance = {
  code: SingleUseCode;
  password: NewPassword;
  displayName: Title;
};
export type PasswordResetRequest = {
  email: EmailAddress;
};
export type PasswordResetInput = {
  code: SingleUseCode;
  password: NewPassword;
};
export type PasswordChange = {
  currentPassword: string;
  newPassword: NewPassword;
};
export type ImportColumn = {
  /** 0-based. */
  index: number;
  /** Column C when the file gives none. */
  header: string;
  samples: string[];
};
export type ImportField = {
  key: string;
  label: string;
  required: boolean;
  /** The column in use: suggested, or from mapping. */
  columnIndex?: number;
};
export type ImportChoice = {
  value: string;
  label: string;
};
export type ImportAmbiguity = {
  option: "encoding" | "decimalSeparator" | "dateOrder";
  message: string;
  choices: ImportChoice[];
};
export type ImportIssue = {
  /** The row number that a spreadsheet program shows. */
  row?: number;
  field?: string;
  /** The column's header. */
  column?: string;
  value?: string;
  message: string;
};
export type ImportResult = {
  /** There is no issue and no ambiguity. */
  canCommit: boolean;
  isCommitted: boolean;
  sheet?: string;
  sheetNames: string[];
  headerRow: number;
  columns: ImportColumn[];
  fields: ImportField[];
  ambiguities: ImportAmbiguity[];
  /** The first 200, by row. */
  issues: ImportIssue[];
  issueCount: number;
  /** Every row that has an issue. */
  issueRows: number[];
  /** Remarks that do not block. */
  notices: string[];
  /** Non-blank rows below the header. */
  rowCount: number;
  newCount: number;
  changedCount: number;
  unchangedCount: number;
  /** Rows that repeat an earlier row. */
  duplicateCount: number;
  excludedCount: number;
};
export type ImportType = "materials" | "bom-lines" | "sales-orders" | "plan-lines";
export type ImportForm = {
  file: Blob;
  /** A JSON object from field key to column index or header, such as {"code":2,"name":"Title"}.
    It replaces the suggested mapping, so a field that it omits is not imported.
     */
  mapping?: string;
  /** Row numbers, such as 19,47. */
  excludedRows?: string;
  /** A choice of the encoding ambiguity. */
  encoding?: string;
  /** point or comma. */
  decimalSeparator?: string;
  /** dmy, mdy or ymd. */
  dateOrder?: string;
  /** One of sheetNames. */
  sheet?: string;
  /** A row number, or 0 for a file without a header. */
  headerRow?: string;
  /** sop, forecast, mps or mrp, for plan lines whose row has no type. */
  planType?: string;
};
export type ExportType =
  | "materials"
  | "bom-lines"
  | "sales-orders"
  | "plan-lines"
  | "quality-records"
  | "stock-moves"
  | "actuals"
  | "changes"
  | "topics"
  | "mrp-results";
export type TopicModule = "rd_improvement" | "quality_improvement";
export type TopicKind = "rd_schedule" | "rd_design" | "process" | "inspection" | "indicator";
export type TopicState = "open" | "in_progress" | "in_review" | "closed";
export type TopicRole = "owner" | "participant" | "reviewer";
export type StockMoveDirection = "in" | "out";
export type StockMoveReason = "booking" | "opening" | "count";
export type StockMove = {
  id: string;
  clientId: string;
  materialId: string;
  materialCode: string;
  materialName: string;
  unit: string;
  /** The material's stock at the time of this response. */
  onHand: number;
  direction: StockMoveDirection;
  quantity: number;
  reason: StockMoveReason;
  comment?: string;
  by: string;
  author: UserSummary;
  at: string;
  receivedAt: string;
};
export type StockMovePage = {
  items: StockMove[];
  nextCursor?: string;
};
export type StockMoveInput = {
  clientId: string;
  materialId: string;
  direction: StockMoveDirection;
  quantity: number;
  at?: string;
  comment?: LongText;
};
export type StockCount = {
  onHand: number;
  move?: StockMove;
};
export type StockCountInput = {
  id?: string;
  countedQuantity: number;
  /** The stock shown to the user. Any other current stock is a version_conflict. */
  onHand: number;
  comment?: LongText;
};
export type CatalogueRevision = {
  revision: string;
};
export type EffectMetric = "ppk" | "mean" | "pass_percent";
export type EffectPoint = {
  enteredAt: string;
  value: number;
  isPassing: boolean;
  recordId?: string;
  periodKey?: string;
};
export type EffectSample = {
  value?: number;
  mean?: number;
  passPercent?: number;
  capability?: Capability;
  /** Oldest first. */
  points: EffectPoint[];
};
export type EffectComparison = {
  /** The name of the field, template, indicator or board. */
  label: string;
  unit?: string;
  metric: EffectMetric;
  lowerSpecificationLimit?: number;
  upperSpecificationLimit?: number;
  target?: number;
  before: EffectSample;
  after: EffectSample;
  /** Absent unless both sides have a value. */
  isImproved?: boolean;
};
export type TopicEffect = {
  /** When the last corrective task was done. Until then, `after` has no points. */
  correctedAt?: string;
  comparison?: EffectComparison;
};
export type TopicAction =
  "edit" | "reassign" | "add_task" | "start" | "submit" | "close" | "return";
export type TopicSummary = {
  id: string;
  /** Shown as IT-21. */
  number: number;
  title: string;
  kind: TopicKind;
  module: TopicModule;
  state: TopicState;
  departmentId: string;
  departmentName: string;
  ownerId: string;
  owner: UserSummary;
  reviewerId: string;
  reviewer: UserSummary;
  dueDate: string;
  isOverdue: boolean;
  /** It is not closed and its owner is deactivated. */
  isUnassigned: boolean;
  isYourTurn: boolean;
  isEffective?: boolean;
  taskCount: number;
  doneTaskCount: number;
  allowedActions: TopicAction[];
  version: number;
  updatedAt: string;
};
export type TopicPage = {
  items: TopicSummary[];
  nextCursor?: string;
};
export type TopicSourceType = "record" | "control_chart" | "indicator" | "node" | "board";
export type TopicSource = {
  type: TopicSourceType;
  id: string;
  key?: string;
  /** The name of the template, indicator, node or board. */
  title: string;
  /** Such as Bore diameter 12.08 mm. May be empty. */
  detail: string;
  /** When the value was entered. */
  enteredAt?: string;
  /** It still exists and the caller may view it. */
  canOpen: boolean;
};
export type TopicTaskType = "containment" | "corrective" | "preventive";
export type TopicTaskAction = "edit" | "reassign" | "complete" | "reopen" | "delete";
export type TopicTask = {
  id: string;
  topicId: string;
  title: string;
  type: TopicTaskType;
  ownerId: string;
  owner: UserSummary;
  dueDate: string;
  done: boolean;
  completedAt?: string;
  isOverdue: boolean;
  /** It is not done and its owner is deactivated. */
  isUnassigned: boolean;
  allowedActions: TopicTaskAction[];
  version: number;
  updatedAt: string;
};
export type TopicDetail = {
  participantIds: string[];
  participants: UserSummary[];
  waitingFor?: UserSummary;
  /** Why the topic cannot be submitted yet. */
  blockedReason?: string;
  problemStatement: string;
  rootCauseSteps: string[];
  source?: TopicSource;
  tasks: TopicTask[];
  /** Given when it was last returned or closed. */
  reviewComment?: string;
  closedBy?: UserSummary;
  closedAt?: string;
  createdAt: string;
};
export type Topic = TopicSummary & TopicDetail;
export type TopicParticipantIds = string[];
export type TopicRootCauseSteps = string[];
export type TopicSourceInput = {
  type: TopicSourceType;
  /** For a control chart, the id of its output. */
  id: string;
  /** The field key of a control chart (required) or record (by default its first out-of-spec
    field), or the period key of an indicator (by default its latest actual).
     */
  key?: string;
};
export type TopicInput = {
  id?: string;
  title: Title;
  kind: TopicKind;
  dueDate: string;
  departmentId?: string;
  ownerId?: string;
  /** By default the head, a manager or an administrator who is not the owner. */
  reviewerId?: string;
  participantIds?: TopicParticipantIds;
  problemStatement?: LongText;
  rootCauseSteps?: TopicRootCauseSteps;
  source?: TopicSourceInput;
};
export type TopicDefaults = {
  title?: string;
  kind?: TopicKind;
  source?: TopicSource;
  departmentId?: string;
  departmentName?: string;
  canChooseDepartment: boolean;
};
export type TopicPatch = {
  version: Version;
  title?: Title;
  kind?: TopicKind;
  dueDate?: string;
  ownerId?: string;
  reviewerId?: string;
  participantIds?: TopicParticipantIds;
  problemStatement?: LongText;
  rootCauseSteps?: TopicRootCauseSteps;
};
export type TopicTransition = {
  state: TopicState;
  version: Version;
  comment?: LongText;
  /** The reviewer's verdict when closing. */
  isEffective?: boolean;
};
export type TopicTaskPage = {
  items: TopicTask[];
  nextCursor?: string;
};
export type TopicTaskInput = {
  id?: string;
  title: Title;
  type?: TopicTaskType;
  ownerId?: string;
  dueDate?: string;
};
export type TopicTaskPatch = {
  version: Version;
  title?: Title;
  type?: TopicTaskType;
  ownerId?: string;
  dueDate?: string;
  done?: boolean;
};
export type UserAction = "edit" | "changeRole" | "deactivate" | "reactivate" | "resetPassword";
export type User = {
  id: string;
  orgId?: string;
  displayName: string;
  /** Present for administrators only. */
  email?: string;
  role: Role;
  departmentId?: string;
  departmentName?: string;
  active: boolean;
  version: number;
  updatedAt: string;
  allowedActions: UserAction[];
};
export type UserPage = {
  items: User[];
  nextCursor?: string;
};
export type UserPatch = {
  version: Version;
  displayName?: Title;
  role?: Role;
  departmentId?: string | null;
  active?: boolean;
};
export type IssuedPasswordReset = {
  code: string;
  expiresAt: string;
};
export type OpenWorkType = "project" | "node" | "topic" | "review" | "task";
export type OpenWorkItem = {
  id: string;
  type: OpenWorkType;
  /** A task's topic, and otherwise id. */
  refId: string;
  title: string;
  /** Of the project or the topic. */
  number: number;
  dueDate: string;
};
export type OpenWorkPage = {
  items: OpenWorkItem[];
  nextCursor?: string;
};
export const {
  useCreateBoardMutation,
  useUpdateBoardMutation,
  useDeleteBoardMutation,
  useCreateBoardValueMutation,
  useCreateBomLineMutation,
  useUpdateBomLineMutation,
  useDeleteBomLineMutation,
  useCreateChangeMutation,
  useUpdateChangeMutation,
  useTransitionChangeMutation,
  useTickChangeChecklistItemMutation,
  useFixControlChartBaselineMutation,
  useReleaseControlChartBaselineMutation,
  useSetControlChartRulesMutation,
  useCreateDepartmentMutation,
  useUpdateDepartmentMutation,
  useDeleteDepartmentMutation,
  useUploadFileMutation,
  useDeleteFileMutation,
  useCreateIndicatorMutation,
  useUpdateIndicatorMutation,
  useDeleteIndicatorMutation,
  useCreateIndicatorActualMutation,
  useCreateInvitationMutation,
  useRevokeInvitationMutation,
  useReissueInvitationMutation,
  useCreateMaterialMutation,
  useUpdateMaterialMutation,
  useMarkMessagesReadMutation,
  useRunDailyJobMutation,
  useCreateMilestoneMutation,
  useUpdateMilestoneMutation,
  useDeleteMilestoneMutation,
  useCreateMrpRunMutation,
  useCreateNodeMutation,
  useUpdateNodeMutation,
  useDeleteNodeMutation,
  useTransitionNodeMutation,
  useCreateOrganisationMutation,
  useUpdateOrganisationMutation,
  useCreateOutputMutation,
  useUpdateOutputMutation,
  useCreatePlanLineMutation,
  useUpdatePlanLineMutation,
  useDeletePlanLineMutation,
  useCreateProjectMutation,
  useUpdateProjectMutation,
  useDeleteProjectMutation,
  useCreateQualityRecordMutation,
  useReviewQualityRecordMutation,
  useVoidQualityRecordMutation,
  useCreateSalesOrderMutation,
  useUpdateSalesOrderMutation,
  useTransitionSalesOrderMutation,
  useLoginMutation,
  useRefreshSessionMutation,
  useLogoutMutation,
  useRegisterMutation,
  useAcceptInvitationMutation,
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
  useChangePasswordMutation,
  useImportSpreadsheetMutation,
  useCreateStockMoveMutation,
  useCreateStockCountMutation,
  useCreateTopicMutation,
  useUpdateTopicMutation,
  useTransitionTopicMutation,
  useCreateTopicTaskMutation,
  useUpdateTopicTaskMutation,
  useDeleteTopicTaskMutation,
  useUpdateUserMutation,
  useIssuePasswordResetMutation,
} = injectedRtkApi;
