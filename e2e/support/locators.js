// By role and whole name, within a page or a part of it.
const named = (role) => (scope, name) => scope.getByRole(role, { name, exact: true });

export const button = named('button');
export const field = named('textbox');
export const heading = named('heading');
