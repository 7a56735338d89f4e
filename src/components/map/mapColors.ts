export const MAP_COLORS = {
  ground: '#0E121A',
  grid: '#171C27',
  ring: '#2A3346',
  glow: '#4D7FC4',
  landmark: '#566178',
  metro: '#7392BD',
  landmarkText: '#8590A6',
  labelFill: 'rgba(14,18,26,0.92)',
} as const;
