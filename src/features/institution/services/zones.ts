/** "America/Mexico_City" is Mexico City, in America. */
export function zoneOption(zone: string) {
  const parts = zone.replace(/_/g, ' ').split('/');
  return {
    value: zone,
    label: parts.pop() ?? zone,
    description: parts.join(' · '),
  };
}
