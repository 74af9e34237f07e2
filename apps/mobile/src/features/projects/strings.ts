export const projectsStrings = {} as const;
