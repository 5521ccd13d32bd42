// React's development build reads this clock for every fiber. The React Native preset makes it a
// Jest mock, which would record each call.
performance.now = Date.now;

// It also captures a stack for every element, and Jest raises this limit to 100.
Error.stackTraceLimit = 10;
