import { startDemoStandIn } from './demoStandIn';

startDemoStandIn().then(
  url => console.log(`Stand-in: ${url}`),
  error => {
    console.error(error.message);
    process.exit(1);
  },
);
