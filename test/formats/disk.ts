/** A test phone's disk as JSON, with its maps and bytes tagged. */
export const diskToJson = disk =>
  JSON.parse(
    JSON.stringify(disk, function (key) {
      const value = this[key];
      if (value instanceof Map) {
        return {map: Object.fromEntries(value)};
      }
      return ArrayBuffer.isView(value)
        ? {base64: Buffer.from(value).toString('base64')}
        : value;
    }),
  );

export const diskFromJson = json =>
  JSON.parse(JSON.stringify(json), (_, value) => {
    if (value.map) {
      return new Map(Object.entries(value.map));
    }
    return value.base64 === undefined
      ? value
      : Buffer.from(value.base64, 'base64');
  });
