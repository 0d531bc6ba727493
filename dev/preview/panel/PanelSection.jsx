const PanelSection = ({ title, accessory, children }) => (
  <section>
    <div className="section-heading">
      <h2>{title}</h2>
      {accessory}
    </div>
    {children}
  </section>
);

export default PanelSection;
