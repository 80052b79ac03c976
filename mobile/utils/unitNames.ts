type UnitReference = { property_name: string | null } & ({ label: string } | { unit_label: string | null })

/** Names a unit, or the unit of a record, as in "Mill Court 3B". Without a unit it names the property. */
export const getUnitName = (row: UnitReference): string =>
  [row.property_name, 'unit_label' in row ? row.unit_label : row.label].filter(Boolean).join(' ')
