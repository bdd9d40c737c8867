export function prefixKeys<Prefix extends string, Table extends object>(prefix: Prefix, table: Table) {
  const entries = Object.entries(table).map(([key, value]) => [prefix + key, value]);
  return Object.fromEntries(entries) as { [Key in keyof Table & string as `${Prefix}${Key}`]: Table[Key] };
}
