/** How a piece of news should feel. Each tone has a fill, an edge and a text colour. */
export type Tone = 'neutral' | 'info' | 'good' | 'warning' | 'bad';
