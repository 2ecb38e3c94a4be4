// The preset's Modal never reports that it has closed, as iOS does, and a Menu waits for that.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { Component, createElement } = require('react');
  class Modal extends Component {
    componentDidUpdate(previous) {
      if (previous.visible && !this.props.visible) this.props.onDismiss?.();
    }

    render() {
      return this.props.visible === false ? null : createElement('Modal', this.props);
    }
  }
  return { __esModule: true, default: Modal };
});
