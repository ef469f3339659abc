/** `ahead` tabs are drawn before their first tap. The catalogue would read megabytes at each launch. */
export const TABS = [
  { name: 'index', href: '/', label: 'Home', icon: 'home', ahead: false },
  { name: '(course)', href: '/course', label: 'Course', icon: 'book', ahead: true },
  { name: 'catalogue', href: '/catalogue', label: 'Catalogue', icon: 'compass', ahead: false },
  { name: 'review', href: '/review', label: 'Review', icon: 'repeat', ahead: true },
  { name: 'profile', href: '/profile', label: 'Profile', icon: 'person', ahead: true },
] as const;

export type Tab = (typeof TABS)[number];
