export const community = {
  feeds: { Following: 'Following', Discover: 'Discover' },
  accountTabs: { signIn: 'Sign in', register: 'Register' },
  willRetry: "Couldn't post, will retry",
} as const;
