import { openApp, openPath, pressButton } from "../support/phone";
import { captureLayouts, captureQueryStates, test, type DemoRole } from "../support/screenshots";

/** The role that opens the screen, the path to start at, and the buttons that lead from there. */
type RouteCase = [role: DemoRole, path: string, ...buttonNames: (string | RegExp)[]];

const menu = "More actions";
const project = ["head", "/projects", /^Valve housing V2/] as const;
const topic = ["lead", "/topics", /Oversize bores on Line 2/] as const;
const material = ["lead", "/materials", /^O-ring 12/] as const;

/** Screens that need no response from the server, by screenshot name. */
const staticCases: Record<string, RouteCase> = {
  "admin/department-new": ["admin", "/admin/departments/new"],
  "admin/hub": ["admin", "/admin"],
  "admin/invitation-new": ["admin", "/admin/invitations/new"],
  "boards/new": ["head", "/boards/new"],
  "changes/new": ["head", "/changes/new"],
  "import/file": ["lead", "/import/materials"],
  "indicators/new": ["manager", "/indicators/new"],
  "manufacturing/bom-line-new": ["lead", "/bom-lines/new"],
  "manufacturing/hub": ["lead", "/manufacturing"],
  "manufacturing/line-new": ["lead", "/plans/mrp/new"],
  "orders/new": ["lead", "/orders/new"],
  "outputs/new": ["lead", "/outputs/new"],
  "plan/new-project": ["head", "/projects/new"],
  "profile/password": ["admin", "/profile/password"],
  "profile/profile": ["admin", "/profile"],
  "scan/permission": ["lead", "/scan"],
  "shell/not-found": ["member", "/no-such-screen"],
  "stock/new-material": ["lead", "/materials/new"],
};

/** Forms that first load their resource, by screenshot name. */
const queryCases: Record<string, RouteCase> = {
  "admin/department": ["admin", "/admin/departments", /^Machining/],
  "admin/user-edit": ["admin", "/admin/users", /Jonas Okafor/, "Edit user"],
  "boards/edit": ["head", "/boards", /^Line 2/, menu, "Edit board"],
  "boards/value": ["member", "/boards", /^Line 2/, "Enter value"],
  "indicators/actual": ["member", "/indicators", /^Scrap rate/, "Add actual"],
  "indicators/edit": ["head", "/indicators", /^Scrap rate/, menu, "Edit indicator"],
  "manufacturing/bom-line": ["lead", "/boms", /^Bracket/, /^Actions for /, "Change quantity"],
  "manufacturing/mps-line": ["lead", "/plans/mps", /MAT-0101/],
  "orders/edit": ["lead", "/orders", /SO-1045/, menu, "Edit order"],
  "plan/edit-milestone": [...project, "Edit milestones", /^Design freeze/],
  "plan/edit-node": ["head", "/nodes?state=submitted", /^Gauge R&R study/, menu, "Edit node"],
  "plan/edit-project": [...project, menu, "Edit project"],
  "plan/new-milestone": [...project, "Edit milestones", "New milestone"],
  "plan/new-node": [...project, "New node"],
  "plan/node-data": ["head", "/nodes?state=rejected", /^Packaging trial/, "Edit data"],
  "stock/count": [...material, menu, "Count stock"],
  "stock/material-edit": [...material, menu, "Edit material"],
  "topics/edit": [...topic, "Edit topic"],
  "topics/new-task": [...topic, "Add task"],
  "topics/root-cause": [...topic, "Edit root cause"],
  "topics/task": [...topic, /^Update the control plan/],
};

const signedOutRoutes = [
  { route: "accept-invitation", hasSyncBanner: true },
  { route: "forgot-password", hasSyncBanner: true },
  { route: "register", hasSyncBanner: true },
  { route: "reset-password", hasSyncBanner: true },
  { route: "server", hasSyncBanner: false },
  { route: "sign-in", hasSyncBanner: false },
];

for (const [name, routeCase] of Object.entries({ ...staticCases, ...queryCases })) {
  test(name, async ({ openDemo }) => {
    const [role, path, ...buttonNames] = routeCase;
    const page = await openDemo(role, path);
    for (const buttonName of buttonNames) await pressButton(page, buttonName);
    await captureLayouts(page, name);
    if (name in queryCases) await captureQueryStates(page, name);
  });
}

for (const { route, hasSyncBanner } of signedOutRoutes) {
  test(`auth/${route}`, async ({ page, demoServer }) => {
    await openApp(page, demoServer.url);
    await openPath(page, `/${route}`);
    await captureLayouts(page, `auth/${route}`, { hasSyncBanner });
  });
}
