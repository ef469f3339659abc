/** `ahead` tabs are drawn before their first tap. */
export const TABS = [
  { name: 'index', href: '/', label: 'Home', icon: 'home', ahead: false },
  { name: '(course)', href: '/course', label: 'Course', icon: 'book', ahead: true },
  { name: 'catalogue', href: '/catalogue', label: 'Catalogue', icon: 'compass', ahead: true },
  { name: 'review', href: '/review', label: 'Review', icon: 'repeat', ahead: true },
  { name: 'profile', href: '/profile', label: 'Profile', icon: 'person', ahead: true },
] as const;

export type Tab = (typeof TABS)[number];
