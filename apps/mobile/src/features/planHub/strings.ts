export const planHubStrings = {
  searchProjects: "Search projects",
  newProject: "New project",
  projects: {
    mine: { title: "My projects", seeAll: "See all my projects" },
    team: { title: "Team projects", seeAll: "See all team projects" },
  },
  noProjects: "You are not in a project yet.",
  firstProject: "Plan a new project",
  myNodes: "My open nodes",
  allMyNodes: "See all my open nodes",
  noNodes: "No open node is assigned to you.",
  unassigned: "Some nodes need a new owner",
  planning: "Planning",
  links: {
    projects: { title: "Projects", subtitle: "Milestones, nodes and progress" },
    teamBoard: { title: "Team board", subtitle: "Who is working on what" },
    outputs: { title: "Outputs", subtitle: "Standards, documents and data flows" },
    manufacturing: { title: "Manufacturing", subtitle: "S&OP, forecasts, BOMs, MPS and MRP" },
  },
} as const;
