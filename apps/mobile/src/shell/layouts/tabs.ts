/** `ahead` marks the tabs of daily use, which are drawn before their first tap. */
export const TABS = [
  { name: 'index', href: '/', label: 'Home', icon: 'home', ahead: false },
  { name: '(course)', href: '/course', label: 'Course', icon: 'book', ahead: true },
  { name: 'catalogue', href: '/catalogue', label: 'Catalogue', icon: 'compass', ahead: false },
  { name: 'review', href: '/review', label: 'Review', icon: 'repeat', ahead: true },
  { name: 'profile', href: '/profile', label: 'Profile', icon: 'person', ahead: false },
] as const;

export type Tab = (typeof TABS)[number];
