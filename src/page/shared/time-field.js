/** A time of day as a field description. The number pad has no colon, and the reader takes "0130" and "1.30" as well. */
export const timeField = (field) => ({ placeholder: '01:30', inputMode: 'decimal', maxLength: 12, ...field })
