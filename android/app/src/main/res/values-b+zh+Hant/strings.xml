<resources>
    <string name="app_name">民法典</string>
    <string name="widget_daily">每日一条</string>
    <string name="widget_daily_about">每天读一条民法典。</string>
    <string name="widget_favourite">我的收藏</string>
    <string name="widget_favourite_about">每天重温一条收藏。</string>
    <string name="widget_invitation">轻点查看今天的条文。</string>
</resources>
