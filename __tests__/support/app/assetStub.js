// Metro turns an imported asset into a numeric module id.
export default 1;
