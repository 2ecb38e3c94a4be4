export default function () {
  const range = 'from=2027-07-01&to=2027-07-31';
  const filters = { cases: 'q=pump&status=open&mine=true', tasks: `assignee=any&urgent=true&dueBefore=2027-07-20&finished=true&${range}` };
  const lists = Object.entries(filters).flatMap(([list, query]) =>
    ['csv-url', 'csv', 'xlsx-url', 'xlsx'].map((ending) => [`GET /${list}/${ending}`, { query }])
  );
  return {
    ...Object.fromEntries(lists),
    'GET /organisation/zip-url': {},
    'GET /organisation/zip': {},
    'GET /overview': { query: range },
    'GET /tasks/done': { query: `${range}&assignee=me&onTime=true` },
  };
}
