export const LIGHT_ORB_COLORS = {
  start: '#3F9BFF',
  end: '#1552D0',
  accent: '#6FF5C6',
  highlight: '#E4F6FF',
};

export const DARK_ORB_COLORS = {
  start: '#2EE6A6',
  end: '#0A7F78',
  accent: '#2A8CF0',
  highlight: '#D9FFF1',
};
