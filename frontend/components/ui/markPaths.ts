/** The mark's geometry, in a 48 × 48 view box around a dot at (24, 24). */
export const INNER_ARCS = 'M14.1 14a14.1 14.1 0 0 0 0 20M33.9 14a14.1 14.1 0 0 1 0 20';
export const OUTER_ARCS = 'M8.4 8.4a22.1 22.1 0 0 0 0 31.2M39.6 8.4a22.1 22.1 0 0 1 0 31.2';
